import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Gallery, Outlined} from '../../assets/css/Kit/Lot.styles';
import useFormat from '../../hooks/useFormat';
import useLotPrice from '../../hooks/useLotPrice';
import {isUndecided} from '../../utils/lots';
import Badge from '../Kit/Badge';
import Button from '../Kit/Button';
import Figures from '../Kit/Figures';
import Sheet from '../Kit/Sheet';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import CallStar from './CallStar';
import LotStatus from './LotStatus';
import MaximumSheet from './MaximumSheet';

const LotFigures = ({item, currency, maximum}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {amount, label} = useLotPrice(item);
  return (
    <Figures
      figures={[
        {label, value: format.money(amount, currency)},
        maximum && {
          label: t('kit.maximum.field'),
          value: format.money(maximum, currency),
        },
      ]}
    />
  );
};

const LotSheet = ({show, item, planning, onClose}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const pending = item.status === 'pending';
  const biddable = planning && isUndecided(item);

  return (
    <Sheet
      visible
      title={t('kit.lot.place', {
        number: item.position,
        total: show.items.at(-1).position,
      })}
      onClose={onClose}
      footer={
        biddable && (
          <Button
            icon="lock-closed"
            label={t(item.myMaximum ? 'kit.maximum.change' : 'kit.maximum.set')}
            onPress={() => setEditing(true)}
          />
        )
      }>
      {item.photoUrls.length > 0 && (
        <Gallery urls={item.photoUrls} label={item.title} />
      )}
      <Text variant="heading">{item.title}</Text>
      <LotStatus item={item} />
      {pending && item.reserve !== 'none' && (
        <Badge icon="shield-outline" label={t('kit.lot.hasReserve')} />
      )}
      <LotFigures
        item={item}
        currency={show.currency}
        maximum={biddable && item.myMaximum}
      />
      {biddable && pending && (
        <Outlined>
          <CallStar explained item={item} />
        </Outlined>
      )}
      {item.description ? (
        <Stack gap={1}>
          <Text variant="label" weight="semibold">
            {t('kit.lot.description')}
          </Text>
          <Text selectable tone="muted">
            {item.description}
          </Text>
        </Stack>
      ) : null}
      <MaximumSheet
        visible={editing && biddable}
        show={show}
        item={item}
        onClose={() => setEditing(false)}
      />
    </Sheet>
  );
};

export default LotSheet;
