import {useTranslation} from 'react-i18next';
import {Strip, StripText} from '../../assets/css/Room/Lot.styles';
import Icon from '../Kit/Icon';
import Text from '../Kit/Text';
import useLeaderName from './useLeaderName';
import useRoom from './useRoom';

const LOOKS = {
  unopened: {icon: 'hand-right-outline'},
  watching: {icon: 'trending-up'},
  stale: {icon: 'cloud-offline-outline'},
  sending: {icon: 'paper-plane-outline'},
  doubted: {icon: 'help-circle', fill: 'warning'},
  winning: {icon: 'checkmark-circle', fill: 'success'},
  outbid: {icon: 'alert-circle', fill: 'danger'},
};

const Leader = props => {
  const {t} = useTranslation();
  const name = useLeaderName();
  return <Text {...props}>{t('room.position.watching', {name})}</Text>;
};

const BidCount = props => {
  const {t} = useTranslation();
  const count = useRoom(room => room.lot?.bidCount);
  return count > 0 && <Text {...props}>{t('room.lot.bids', {count})}</Text>;
};

/** Where the user stands on the open lot, beside the reserve and the count of bids. */
const Standing = ({position}) => {
  const {t} = useTranslation();
  const reserve = useRoom(room => room.lot?.reserve);
  const {icon, fill} = LOOKS[position];
  const tone = fill ? 'onFill' : 'text';
  const main = {
    variant: 'label',
    weight: 'semibold',
    tone,
    numberOfLines: 1,
    maxScale: 1.15,
  };
  const aside = {variant: 'caption', tone, maxScale: 1};

  return (
    <Strip $fill={fill ?? 'haze'}>
      <Icon name={icon} size={17} tone={tone} />
      <StripText>
        {position === 'watching' ? (
          <Leader {...main} />
        ) : (
          <Text {...main}>{t(`room.position.${position}`)}</Text>
        )}
      </StripText>
      {reserve !== 'none' && (
        <Text
          {...aside}
          weight="semibold"
          tone={fill ? tone : reserve === 'met' ? 'success' : 'warning'}>
          {t(`room.reserve.${reserve}`)}
        </Text>
      )}
      <BidCount {...aside} />
    </Strip>
  );
};

export default Standing;
