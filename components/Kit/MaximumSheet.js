import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import useFormat from '../../hooks/useFormat';
import {useSetMaximumMutation} from '../../store/api/browse';
import CeilingForm from './CeilingForm';
import Photo from './Photo';
import Sheet from './Sheet';
import Stack from './Stack';

const MaximumForm = ({show, item, minimum = item.startPrice, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [setMaximum] = useSetMaximumMutation();

  return (
    <CeilingForm
      // An amount typed for one lot or currency must never be sent for another.
      key={item.id + show.currency}
      wording={(key, values) => t(`kit.maximum.${key}`, values)}
      current={show.items.find(({id}) => id === item.id)?.myMaximum}
      currency={show.currency}
      hint={t('kit.maximum.atLeast', {
        amount: format.money(minimum, show.currency),
      })}
      save={amount => setMaximum({showId: show.id, itemId: item.id, amount})}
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
