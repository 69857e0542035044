import {useTranslation} from 'react-i18next';
import {Figure, Meter, MeterFill} from '../../../assets/css/Results.styles';
import {useServices} from '../../../context/ServicesContext';
import useServerAddress from '../../../hooks/useServerAddress';
import useToast from '../../../hooks/useToast';
import {useExportResultsMutation} from '../../../store/api/selling';
import Button from '../../Kit/Button';
import Card from '../../Kit/Card';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import useAttempt from '../useAttempt';

const Totals = ({showId, totals}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const addressOf = useServerAddress();
  const toast = useToast();
  const {attempt, running} = useAttempt();
  const [exportResults] = useExportResultsMutation();
  const {sold, unsold, fellThrough, skipped, buyers, completed} = totals;
  const figures = {sold, unsold: unsold + fellThrough, skipped, buyers};

  const download = async () => {
    const {url} = await exportResults(showId).unwrap();
    if (!(await links.open(addressOf(url)))) {
      toast.error(t('selling.totals.exportFailed'));
    }
  };

  return (
    <Card>
      <Stack gap={0}>
        <Stack row wrap gap={1} justify="space-between">
          <Text variant="label" tone="muted">
            {t('selling.totals.total')}
          </Text>
          <Button
            small
            variant="secondary"
            icon="download-outline"
            label={t('selling.totals.export')}
            loading={running.length > 0}
            onPress={() => attempt(showId, download)}
          />
        </Stack>
        <Price
          variant="display"
          maxScale={1.2}
          amount={totals.total}
          currency={totals.currency}
        />
      </Stack>
      <Stack row wrap gap={1.5} align="stretch">
        {Object.entries(figures).map(([name, count]) => (
          <Figure key={name} accessible>
            <Text variant="heading">{String(count)}</Text>
            <Text variant="caption" tone="muted" align="center">
              {t(`selling.totals.${name}`, {count})}
            </Text>
          </Figure>
        ))}
      </Stack>
      {sold > 0 && (
        <Stack gap={1}>
          <Meter aria-hidden>
            <MeterFill $share={completed / sold} />
          </Meter>
          <Text variant="caption" tone="muted">
            {t('selling.totals.completed', {completed, sold})}
          </Text>
        </Stack>
      )}
    </Card>
  );
};

export default Totals;
