import {showForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useMe from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import {
  useCreateShowMutation,
  useEditShowMutation,
} from '../../store/api/selling';
import {typedAmount} from '../../utils/typedAmount';
import Screen from '../Kit/Screen';
import EditorTabs from './EditorTabs';
import usePhotoUploads from './Photos/usePhotoUploads';
import SaveBar from './SaveBar';
import ShowFields from './ShowFields';
import useCurrencyCheck from './useCurrencyCheck';
import useSave from './useSave';

const asTyped = show => ({
  title: show.title ?? '',
  categories: show.categories ?? [],
  currency: show.currency,
  coverUrl: show.coverUrl ?? null,
  quickBids: Array.from({length: LIMITS.quickBids}, (box, index) =>
    typedAmount(show.quickBids?.[index]),
  ),
});

const resolver = (values, ...rest) =>
  zodResolver(showForm(values.currency))(values, ...rest);

const ShowForm = ({title, show, onItems}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {currency} = useMe();
  const keepsPrices = useCurrencyCheck();
  const [create] = useCreateShowMutation();
  const [edit] = useEditShowMutation();
  const form = useForm({resolver, defaultValues: asTyped(show ?? {currency})});
  const {isDirty} = form.formState;
  const uploads = usePhotoUploads(form, 'coverUrl', 1);
  const {save, saving, failure} = useSave({
    form,
    uploads,
    create,
    edit,
    existing: show,
    approve:
      show &&
      (values => keepsPrices(show.items, show.currency, values.currency)),
  });
  const leave = useLeaveGuard(isDirty);
  const draft = !show || show.status === 'draft';

  const saveThen = (name, afterwards) => async () => {
    const saved = show && !isDirty ? show : await save(name);
    if (saved) {
      afterwards(saved);
    }
  };
  const toItems = saveThen('next', onItems);
  const close = saveThen('close', () => {
    toast.success(t(draft ? 'selling.show.draftSaved' : 'selling.show.saved'));
    leave(() => navigation.popTo('Tabs', {screen: 'MyShows'}));
  });

  return (
    <Screen
      title={title}
      tabs={<EditorTabs show={show} value="details" onLeave={toItems} />}
      scroll
      footer={
        <SaveBar
          saving={saving}
          failure={failure}
          uploading={uploads.uploading}
          buttons={[
            {
              name: 'close',
              variant: 'secondary',
              label: t(draft ? 'selling.show.saveDraft' : 'kit.save'),
              onPress: close,
            },
            {name: 'next', label: t('selling.show.next'), onPress: toItems},
          ]}
        />
      }>
      <ShowFields control={form.control} uploads={uploads} show={show} />
    </Screen>
  );
};

export default ShowForm;
