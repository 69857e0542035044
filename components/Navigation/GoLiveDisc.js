import {useTranslation} from 'react-i18next';
import {Disc, RaisedSlot, SlotLabel} from '../../assets/css/TabBar.styles';
import {useShowOnAirQuery} from '../../store/api/shows';
import Icon from '../Kit/Icon';

/** Starts a new show, or takes a host back to the one that is live. */
const GoLiveDisc = ({navigation}) => {
  const {t} = useTranslation();
  const {data: onAir} = useShowOnAirQuery();
  const label = t(onAir ? 'shell.onAir' : 'shell.goLive');

  const open = () =>
    onAir
      ? navigation.navigate('LiveRoom', {showId: onAir.id})
      : navigation.navigate('ShowEditor', {});

  return (
    <RaisedSlot label={label} onPress={open}>
      <Disc>
        <Icon name={onAir ? 'radio' : 'videocam'} size={26} tone="white" />
      </Disc>
      <SlotLabel
        weight={onAir ? 'bold' : 'medium'}
        tone={onAir ? 'danger' : 'muted'}>
        {label}
      </SlotLabel>
    </RaisedSlot>
  );
};

export default GoLiveDisc;
