import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Label} from '../../assets/css/Kit/Controls.styles';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import {offerAlerts} from '../../store/api/alerts';
import {useSetMaximumMutation} from '../../store/api/browse';
import {budgetLeft, passesBudget} from '../../utils/budget';
import Photo from '../Kit/Photo';
import Sheet from '../Kit/Sheet';
import Stack from '../Kit/Stack';
import CeilingForm from './CeilingForm';

// One nought too many. A maximum can be spent at once, on a reserve or against another.
const SUSPICIOUS_MULTIPLE = 10;

const MaximumForm = ({show, item, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const [setMaximum] = useSetMaximumMutation();
  const money = amount => format.money(amount, show.currency);
  // Only the room knows an open lot's minimum.
  const minimum = useSelector(({room: {lot}}) =>
    item.status === 'pending'
      ? item.startPrice
      : lot?.itemId === item.id && lot.minimum,
  );

  const isMeant = amount => {
    const price = minimum || item.highBid || item.startPrice;
    const words = amount && {amount: money(amount), price: money(price)};
    return (
      Number(amount) < Number(price) * SUSPICIOUS_MULTIPLE ||
      confirm({
        title: t('kit.maximum.ask.title', words),
        message: t('kit.maximum.ask.message', words),
        confirmLabel: t('kit.maximum.ask.confirm', words),
      })
    );
  };

  // Whoever leaves a maximum ahead may not be there to see it win.
  const save = async amount => {
    const outcome = await setMaximum({
      showId: show.id,
      itemId: item.id,
      amount,
    });
    if (amount && !outcome.error && show.status === 'scheduled') {
      dispatch(offerAlerts());
    }
    return outcome;
  };

  const describeSaved = amount =>
    passesBudget(amount, show)
      ? t('kit.maximum.savedPastBudget', {left: money(budgetLeft(show))})
      : t('kit.maximum.saved', {amount: money(amount)});

  return (
    <CeilingForm
      // An amount typed for one lot or currency must never be sent for another.
      key={item.id + show.currency}
      wording={key => t(`kit.maximum.${key}`)}
      describeSaved={describeSaved}
      show={show}
      heldIn={({items}) => items.find(({id}) => id === item.id)?.myMaximum}
      hint={minimum && t('kit.maximum.atLeast', {amount: money(minimum)})}
      isMeant={isMeant}
      save={save}
      onDone={onClose}>
      <Stack row>
        <Photo url={item.photoUrls[0]} size={44} />
        <Label weight="medium" numberOfLines={2}>
          {item.title}
        </Label>
      </Stack>
    </CeilingForm>
  );
};

const MaximumSheet = ({visible, ...props}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      visible={visible}
      scroll={false}
      title={t('kit.maximum.title')}
      onClose={props.onClose}>
      <MaximumForm {...props} />
    </Sheet>
  );
};

export default MaximumSheet;
