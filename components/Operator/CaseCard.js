import {useNavigation} from '@react-navigation/native';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_REASONS} from '../../constants/reportReasons';
import Badge from '../Kit/Badge';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import Byline from './Byline';
import CaseActions from './CaseActions';
import Snapshot from './Snapshot';
import Subject from './Subject';

const REPORTS_AT_FIRST = 3;
const TARGET_ICONS = {user: 'person', message: 'chatbubble', show: 'videocam'};

const sawTheSame = (report, earlier) =>
  JSON.stringify(report.snapshot) === JSON.stringify(earlier.snapshot);

/** Every open report about one user, message or show. */
const CaseCard = ({row}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(REPORTS_AT_FIRST);
  const {targetType, subject, count, reports} = row;
  // A reported name is quoted only if it has changed since.
  const heading = {snapshot: {displayName: subject.displayName}};

  const inWords = reason =>
    REPORT_REASONS.some(({key}) => key === reason)
      ? t(`shell.report.reasons.${reason}`)
      : reason;

  return (
    <Card>
      <Stack row wrap gap={2}>
        <Badge
          tone="brand"
          icon={TARGET_ICONS[targetType]}
          label={t(`operator.targets.${targetType}`)}
        />
        <Badge
          tone="warning"
          icon="flag"
          label={t('operator.count', {count})}
        />
        {subject.suspended && (
          <Badge tone="danger" icon="ban" label={t('operator.suspended')} />
        )}
      </Stack>
      <Subject person={subject} since={row.firstReportedAt} />
      {reports.slice(0, shown).map((report, index) => (
        <Fragment key={report.id}>
          {!sawTheSame(report, reports[index - 1] ?? heading) && (
            <Snapshot snapshot={report.snapshot} />
          )}
          <Stack gap={0}>
            <Text>{inWords(report.reason)}</Text>
            <Byline person={report.reporter} at={report.createdAt} />
          </Stack>
        </Fragment>
      ))}
      {reports.length > shown && (
        <Button
          small
          variant="ghost"
          label={t('operator.showAll')}
          onPress={() => setShown(Infinity)}
        />
      )}
      {targetType === 'show' && (
        <Button
          small
          variant="ghost"
          icon="eye-outline"
          label={t('operator.openShow')}
          onPress={() =>
            navigation.navigate('ShowDetail', {showId: row.targetId})
          }
        />
      )}
      <CaseActions target={row} />
    </Card>
  );
};

export default CaseCard;
