import {useTranslation} from 'react-i18next';
import {Strip, StripText} from '../../assets/css/Room/Lot.styles';
import Icon from '../Kit/Icon';
import Price from '../Kit/Price';
import Text from '../Kit/Text';
import {itemOf} from './lots';
import useLeaderName from './useLeaderName';

/** How the last lot ended, in one line. */
const Outcome = ({show, lot}) => {
  const {t} = useTranslation();
  const name = useLeaderName();
  const sold = lot.status === 'sold';
  return (
    <Strip $fill="haze">
      <Icon
        name={sold ? 'hammer' : 'remove-circle-outline'}
        size={17}
        tone={sold ? 'success' : 'muted'}
      />
      <Text variant="caption" tone="muted" maxScale={1}>
        {t('kit.lot.number', {
          number: itemOf(show, lot.itemId)?.position,
        })}
      </Text>
      <StripText>
        <Text
          variant="label"
          weight="semibold"
          numberOfLines={1}
          maxScale={1.15}>
          {sold
            ? t('room.result.soldTo', {name})
            : t(`kit.status.${lot.status}`)}
        </Text>
      </StripText>
      {sold && (
        <Price
          variant="label"
          tone="success"
          maxScale={1}
          amount={lot.price}
          currency={show.currency}
        />
      )}
      {lot.status === 'unsold' && lot.reserve === 'unmet' && (
        <Text variant="caption" tone="warning" maxScale={1}>
          {t('room.reserve.unmet')}
        </Text>
      )}
    </Strip>
  );
};

export default Outcome;
