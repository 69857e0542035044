import {useContext} from 'react';
import {ReportContext} from '../context/ReportContext';

/** Returns the function that opens the Report sheet on {targetType, targetId}. */
const useReport = () => useContext(ReportContext);

export default useReport;
