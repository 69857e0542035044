import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {Spinner} from '../../assets/css/MyShows.styles';
import useFormat from '../../hooks/useFormat';
import ActionSheet from '../Kit/ActionSheet';
import Card from '../Kit/Card';
import Stack from '../Kit/Stack';
import StatusPill from '../Kit/StatusPill';
import Text from '../Kit/Text';
import PhotoRow from './PhotoRow';
import ScheduleSheet from './Schedule/ScheduleSheet';
import useShowActions from './useShowActions';

const SCREEN_BY_STATUS = {
  draft: 'ShowEditor',
  scheduled: 'ShowEditor',
  live: 'LiveRoom',
  ended: 'Results',
};

const MyShowCard = ({show}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const format = useFormat();
  const [sheet, setSheet] = useState(null);
  const actions = useShowActions(show, {
    enter: navigation.navigate,
    onSchedule: () => setSheet('schedule'),
  });
  const choices = Object.values(actions);
  const screen = SCREEN_BY_STATUS[show.status];
  const time = show.startedAt ?? show.scheduledAt;
  const openOptions = () => setSheet('options');
  const closeSheet = () => setSheet(null);

  return (
    <Card flush>
      <PhotoRow
        photoUrl={show.posterUrl}
        title={show.title}
        onPress={
          screen
            ? () => navigation.navigate(screen, {showId: show.id})
            : openOptions
        }
        onOptions={openOptions}
        trailing={
          choices.some(action => action?.loading) && (
            <Spinner aria-label={t('kit.loading')} color={colors.brand} />
          )
        }>
        <Text variant="caption" tone="muted">
          {time ? format.when(time) : t('selling.myShows.private')}
        </Text>
        <Stack row wrap gap={2}>
          <StatusPill status={show.status} scheduledAt={show.scheduledAt} />
          <Text variant="caption" tone="muted">
            {t('kit.lotCount', {count: show.itemCount})}
          </Text>
        </Stack>
      </PhotoRow>
      <ActionSheet
        visible={sheet === 'options'}
        title={show.title}
        actions={choices}
        onClose={closeSheet}
      />
      {sheet === 'schedule' && (
        <ScheduleSheet show={show} onClose={closeSheet} />
      )}
    </Card>
  );
};

export default MyShowCard;
