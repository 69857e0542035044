import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import EmptyState from '../Kit/EmptyState';
import Screen from '../Kit/Screen';
import useWonLink from './useWonLink';

const ICONS = {
  draft: 'time-outline',
  scheduled: 'time-outline',
  ended: 'flag-outline',
  cancelled: 'close-circle-outline',
};

/** The room of a show that has not started, or is over. */
const OffAir = ({show, hosting}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const wonLink = useWonLink();
  const {id: showId, status} = show;
  const wins = show.items.filter(({won}) => won).length;

  const link = (key, screen) => ({
    label: t(`room.offAir.${key}`),
    onPress: () => navigation.replace(screen, {showId}),
  });
  const browse = {
    label: t('room.offAir.browse'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
  };

  const nextStep = () => {
    if (status === 'cancelled') {
      return {action: browse};
    }
    if (hosting) {
      return {
        action:
          status === 'ended'
            ? link('results', 'Results')
            : link('edit', 'ShowEditor'),
      };
    }
    if (status !== 'ended') {
      return {
        message: t('room.offAir.stay', {time: format.showTime(show)}),
        action: link('details', 'ShowDetail'),
      };
    }
    return wins > 0
      ? {message: t('room.offAir.wins', {count: wins}), action: wonLink}
      : {message: t('room.offAir.thanks'), action: browse};
  };

  return (
    <Screen scroll title={show.title} subtitle={format.name(show.seller)}>
      <EmptyState
        icon={ICONS[status]}
        title={t(`room.offAir.${status}`)}
        {...nextStep()}
      />
    </Screen>
  );
};

export default OffAir;
