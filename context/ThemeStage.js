import {ThemeProvider} from 'styled-components/native';
import {paletteFor} from '../constants/theme';

const STAGE = paletteFor(true);

const ThemeStage = ({children}) => (
  <ThemeProvider theme={STAGE}>{children}</ThemeProvider>
);

export default ThemeStage;
