import {useState} from 'react';
import {ReportContext} from '../../context/ReportContext';
import ReportSheet from './ReportSheet';

const ReportProvider = ({children}) => {
  const [target, setTarget] = useState(null);
  return (
    <ReportContext value={setTarget}>
      {children}
      {target && (
        <ReportSheet target={target} onClose={() => setTarget(null)} />
      )}
    </ReportContext>
  );
};

export default ReportProvider;
