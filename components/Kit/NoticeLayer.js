import {useContext, useId, useLayoutEffect} from 'react';
import {NoticeActions, NoticeState} from '../../context/NoticeContext';
import Question from './Question';
import Toast from './Toast';

// A modal covers all that lies outside it, so the app and each modal hold a
// layer, and the newest one draws the toast and the question.
const NoticeLayer = () => {
  const id = useId();
  const {addLayer} = useContext(NoticeActions);
  const {topLayer, toast, question} = useContext(NoticeState);
  useLayoutEffect(() => addLayer(id), [addLayer, id]);

  return (
    topLayer === id && (
      <>
        {toast && <Toast key={toast.text} {...toast} />}
        {question && <Question {...question} />}
      </>
    )
  );
};

export default NoticeLayer;
