import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isAhead} from '../../utils/lots';
import Button from '../Kit/Button';
import RemindButton from './RemindButton';

/** The one thing to do next with a show. */
const ShowAction = ({show, own}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goTo = screen => () => navigation.navigate(screen, {showId: show.id});

  if (show.status === 'live') {
    return (
      <Button
        tone="live"
        icon="radio"
        label={t(own ? 'browse.show.resume' : 'browse.show.join')}
        onPress={goTo('LiveRoom')}
      />
    );
  }
  if (own && show.status === 'ended') {
    return (
      <Button
        icon="receipt-outline"
        label={t('browse.show.results')}
        onPress={goTo('Results')}
      />
    );
  }
  if (own && show.status !== 'cancelled') {
    return (
      <Button
        icon="create-outline"
        label={t('browse.show.edit')}
        onPress={goTo('ShowEditor')}
      />
    );
  }
  return isAhead(show) ? (
    <RemindButton show={show} />
  ) : (
    <Button
      variant="secondary"
      label={t('browse.browseShows')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
    />
  );
};

export default ShowAction;
