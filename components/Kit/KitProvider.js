import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {NoticeActions, NoticeState} from '../../context/NoticeContext';
import NoticeLayer from './NoticeLayer';
import useToaster from './useToaster';

const readingTimeMs = text => 3000 + text.length * 40;

const KitProvider = ({children}) => {
  const [layers, setLayers] = useState([]);
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);
  const toaster = useToaster(setToast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => setToast(null), readingTimeMs(toast.text));
      return () => clearTimeout(timer);
    }
  }, [toast]);

  // A question that gives way to another counts as declined.
  useEffect(() => () => question?.answer(false), [question]);

  const actions = useMemo(
    () => ({
      toaster,
      setQuestion,
      addLayer: id => {
        setLayers(ids => [...ids, id]);
        return () => setLayers(ids => ids.filter(other => other !== id));
      },
    }),
    [toaster],
  );
  const state = useMemo(
    () => ({topLayer: layers.at(-1), toast, question}),
    [layers, toast, question],
  );

  return (
    <NoticeActions value={actions}>
      <NoticeState value={state}>
        {children}
        <NoticeLayer />
      </NoticeState>
    </NoticeActions>
  );
};

export default KitProvider;
