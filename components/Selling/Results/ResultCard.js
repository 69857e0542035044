import {useRecyclingState} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {WideButton} from '../../../assets/css/Kit/WideButton.styles';
import {Settlement} from '../../../assets/css/Results.styles';
import ActionSheet from '../../Kit/ActionSheet';
import Card from '../../Kit/Card';
import Stack from '../../Kit/Stack';
import PhotoRow from '../PhotoRow';
import RelistSheet from '../RelistSheet';
import BuyerContact from './BuyerContact';
import OfferState from './OfferState';
import Outcome from './Outcome';
import {isSold, isUnsettled} from './sales';
import SettleSheet from './SettleSheet';
import useSecondChance from './useSecondChance';

const ResultCard = ({show, row: result}) => {
  const {t} = useTranslation();
  const secondChance = useSecondChance(result);
  const [sheet, setSheet] = useRecyclingState(null, [result.id]);
  const closeSheet = () => setSheet(null);
  const {title, winner, offer} = result;
  const sold = isSold(result);
  const unsettled = isUnsettled(result);

  const nextSteps = [
    unsettled && {
      label: t('selling.results.complete'),
      icon: 'checkmark-done',
      onPress: () => setSheet('complete'),
    },
    secondChance,
    result.canRerun && {
      label: t('selling.results.runAgain'),
      icon: 'repeat',
      variant: 'secondary',
      onPress: () => setSheet('rerun'),
    },
  ].filter(Boolean);

  return (
    <Card flush role="group" aria-label={title}>
      <PhotoRow
        photoUrl={result.photoUrls[0]}
        number={result.position}
        title={title}
        onOptions={() => setSheet('options')}>
        <Outcome result={result} sold={sold} />
      </PhotoRow>
      {(sold || offer || nextSteps.length > 0) && (
        <Settlement>
          {offer && !(offer.status === 'accepted' && result.fellThrough) && (
            <OfferState offer={offer} currency={result.currency} />
          )}
          {sold && <BuyerContact show={show} buyer={winner} items={[result]} />}
          {nextSteps.length > 0 && (
            <Stack row wrap gap={2}>
              {nextSteps.map(step => (
                <WideButton small key={step.icon} {...step} />
              ))}
            </Stack>
          )}
        </Settlement>
      )}
      <ActionSheet
        visible={sheet === 'options'}
        title={title}
        onClose={closeSheet}
        actions={[
          {
            label: t('selling.items.copy'),
            icon: 'copy-outline',
            onPress: () => setSheet('copy'),
          },
          unsettled && {
            label: t('selling.results.fallThrough'),
            hint: t('selling.results.fallThroughHint'),
            icon: 'close-circle-outline',
            destructive: true,
            onPress: () => setSheet('fallThrough'),
          },
        ]}
      />
      {(sheet === 'complete' || sheet === 'fallThrough') && (
        <SettleSheet
          act={sheet}
          show={show}
          buyer={winner}
          items={[result]}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'copy' || sheet === 'rerun') && (
        <RelistSheet
          kind={sheet}
          show={show}
          item={result}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
};

export default memo(ResultCard);
