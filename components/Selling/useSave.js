import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import useToast from '../../hooks/useToast';
import {showFieldErrors} from '../../utils/forms';
import useMounted from './useMounted';

/**
 * Saves an editor's form once its photos are up. `save(button)` resolves to the
 * saved row, or to nothing, and then the form is as it was typed.
 */
const useSave = ({form, uploads, existing, create, edit, approve}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [newId] = useState(uuid);
  const [saving, setSaving] = useState(null);
  const [failure, setFailure] = useState(null);
  const mounted = useMounted();
  const busy = useRef(false);
  const sentBefore = useRef(false);

  const check = () =>
    new Promise(resolve =>
      form.handleSubmit(
        values => resolve({values, faulty: []}),
        errors => resolve({faulty: Object.keys(errors)}),
      )(),
    );

  // A typing mistake shows at once, without waiting for the photos.
  const checkWithPhotos = async () => {
    const first = await check();
    if (first.values || first.faulty.some(name => name !== uploads.name)) {
      return first;
    }
    await uploads.settled();
    return check();
  };

  const send = async values => {
    const row = {...values, id: existing?.id ?? newId};
    if (existing) {
      return edit(row).unwrap();
    }
    const repeat = sentBefore.current;
    sentBefore.current = true;
    const made = await create(row).unwrap();
    // An earlier try may have arrived, holding what the form said then.
    return repeat ? edit(row).unwrap() : made;
  };

  const save = async button => {
    if (busy.current) {
      return;
    }
    busy.current = true;
    setSaving(button);
    setFailure(null);
    try {
      const {values} = await checkWithPhotos();
      // The seller may have discarded the form while its photos were going up.
      if (!mounted.current) {
        return;
      }
      if (!values) {
        toast.error(t('selling.checkFields'));
      } else if (!approve || (await approve(values))) {
        const saved = await send(values);
        return mounted.current && saved;
      }
    } catch (refusal) {
      showFieldErrors(form.setError, refusal);
      setFailure(refusal);
    } finally {
      busy.current = false;
      setSaving(null);
    }
  };

  return {save, saving, failure};
};

export default useSave;
