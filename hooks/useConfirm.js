import {useCallback, useContext, useEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import {NoticeActions} from '../context/NoticeContext';

const useConfirm = () => {
  const {setQuestion} = useContext(NoticeActions);
  const {dark} = useTheme();
  const asked = useRef(null);
  // A question does not outlive whoever asked it.
  useEffect(() => () => asked.current?.answer(false), []);

  return useCallback(
    wording =>
      new Promise(resolve => {
        const question = {
          ...wording,
          dark,
          answer: agreed => {
            setQuestion(shown => (shown === question ? null : shown));
            resolve(agreed);
          },
        };
        asked.current = question;
        setQuestion(question);
      }),
    [dark, setQuestion],
  );
};

export default useConfirm;
