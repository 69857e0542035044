import {itemForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {isFrozen} from '@dallal/rules/shows';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useToast from '../../hooks/useToast';
import {
  useCreateItemMutation,
  useEditItemMutation,
} from '../../store/api/selling';
import {typedAmount} from '../../utils/typedAmount';
import Banner from '../Kit/Banner';
import Screen from '../Kit/Screen';
import ItemFields from './ItemFields';
import usePhotoUploads from './Photos/usePhotoUploads';
import SaveBar from './SaveBar';
import useSave from './useSave';

const FIRST_TIMER_SEC = 30;

const asTyped = item => ({
  photoUrls: item.photoUrls ?? [],
  title: item.title ?? '',
  description: item.description ?? '',
  startPrice: typedAmount(item.startPrice),
  reservePrice: typedAmount(item.reservePrice),
  timerSec: item.timerSec && String(item.timerSec),
});

// A reserve never carries over: left there unnoticed, it would cost a sale.
const carriedOver = (show, previous) => {
  const {timerSec = FIRST_TIMER_SEC} = previous ?? show.items.at(-1) ?? {};
  return {timerSec, startPrice: previous?.startPrice};
};

const ItemForm = ({title, show, item, number, previous, onAdded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [createItem] = useCreateItemMutation();
  const [edit] = useEditItemMutation();
  const form = useForm({
    resolver: zodResolver(itemForm(show.currency)),
    defaultValues: asTyped(item ?? carriedOver(show, previous)),
  });
  const uploads = usePhotoUploads(form, 'photoUrls', LIMITS.photos);
  const {save, saving, failure} = useSave({
    form,
    uploads,
    edit,
    existing: item,
    create: row => createItem({showId: show.id, ...row}),
  });
  const {isDirty} = form.formState;
  const leave = useLeaveGuard(isDirty);
  const close = () => leave(() => navigation.goBack());
  const frozen = Boolean(item) && isFrozen(item);

  const button = (name, afterwards) => ({
    name,
    label: t(`selling.item.${name}`),
    onPress: async () => {
      const saved = await save(name);
      if (saved) {
        toast.success(t('selling.item.saved', {number}));
        afterwards(saved);
      }
    },
  });
  const roomForMore = !item && show.items.length + 1 < LIMITS.items;
  const betweenItems = Boolean(previous) && !isDirty;
  const finish = {
    name: 'finish',
    label: t('selling.item.finish'),
    onPress: close,
  };
  const buttons = [
    {
      ...(betweenItems ? finish : button('save', close)),
      variant: roomForMore ? 'secondary' : 'primary',
    },
    roomForMore && {...button('saveAndAdd', onAdded), disabled: betweenItems},
  ];

  return (
    <Screen
      scroll
      title={title}
      subtitle={t('selling.item.place', {number, show: show.title})}
      footer={
        frozen ? (
          <Banner icon="lock-closed" message={t('selling.item.frozen')} />
        ) : (
          <SaveBar
            buttons={buttons}
            saving={saving}
            failure={failure}
            uploading={uploads.uploading}
          />
        )
      }>
      <ItemFields
        form={form}
        uploads={uploads}
        currency={show.currency}
        lastDescription={previous?.description}
        readOnly={frozen}
      />
    </Screen>
  );
};

export default ItemForm;
