import {showAllows} from '@dallal/rules/shows';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FooterButton} from '../../assets/css/ShowEditor.styles';
import useFormat from '../../hooks/useFormat';
import ActionSheet from '../Kit/ActionSheet';
import Button from '../Kit/Button';
import Screen from '../Kit/Screen';
import Stack from '../Kit/Stack';
import EditorTabs from './EditorTabs';
import ItemList from './ItemList';
import ScheduleSheet from './Schedule/ScheduleSheet';
import useShowActions from './useShowActions';

const ShowItems = ({show, onDetails, onRefresh}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const toMyShows = () => navigation.popTo('Tabs', {screen: 'MyShows'});
  const {start, resume, schedule, ...others} = useShowActions(show, {
    // A slow answer can come after the editor was left, with nothing to replace.
    enter: (...route) =>
      navigation.isFocused()
        ? navigation.replace(...route)
        : navigation.navigate(...route),
    onSchedule: () => setSheet('schedule'),
    onRemoved: toMyShows,
  });
  const onAir = start || resume;

  return (
    <Screen
      title={show.title}
      subtitle={
        show.status === 'scheduled'
          ? format.showTime(show)
          : t(`kit.status.${show.status}`)
      }
      actions={[
        {
          icon: 'ellipsis-vertical',
          label: t('kit.more'),
          onPress: () => setSheet('options'),
        },
      ]}
      tabs={<EditorTabs show={show} value="items" onLeave={onDetails} />}
      footer={
        onAir && (
          <Stack gap={1}>
            <Stack row wrap gap={2}>
              {schedule && <FooterButton variant="secondary" {...schedule} />}
              <FooterButton tone="live" {...onAir} />
            </Stack>
            {start && (
              <Button
                small
                variant="ghost"
                label={t(
                  show.status === 'draft'
                    ? 'selling.show.keepDraft'
                    : 'selling.show.leave',
                )}
                onPress={toMyShows}
              />
            )}
          </Stack>
        )
      }>
      <ItemList
        show={show}
        editable={showAllows(show, 'edit')}
        onRefresh={onRefresh}
      />
      <ActionSheet
        visible={sheet === 'options'}
        title={show.title}
        actions={Object.values(others)}
        onClose={closeSheet}
      />
      {sheet === 'schedule' && (
        <ScheduleSheet
          show={show}
          onClose={closeSheet}
          onScheduled={toMyShows}
        />
      )}
    </Screen>
  );
};

export default ShowItems;
