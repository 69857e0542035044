import CrashGuard from '../Kit/CrashGuard';
import Screen from '../Kit/Screen';

const Frame = ({children}) => <Screen scroll>{children}</Screen>;

/** A navigator's `screenLayout`: a screen that breaks leaves Back and the tabs working. */
export const guardScreen = ({children}) => (
  <CrashGuard Frame={Frame}>{children}</CrashGuard>
);
