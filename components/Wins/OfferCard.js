import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {EvenButton} from '../../assets/css/Kit/EvenButton.styles';
import {OfferPanel} from '../../assets/css/Won.styles';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import {useAnswerOfferMutation} from '../../store/api/wins';
import Badge from '../Kit/Badge';
import Divider from '../Kit/Divider';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import ItemSummary from './ItemSummary';
import SoldBy from './SoldBy';

const ANSWERS = [
  {answer: 'decline', variant: 'outline'},
  {answer: 'accept', variant: 'primary'},
];

const OfferCard = ({offer}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [answerOffer, {isLoading, isSuccess, originalArgs}] =
    useAnswerOfferMutation();
  const {item, showTitle, amount, currency} = offer;

  const give = async answer => {
    const terms = {title: item.title, price: format.money(amount, currency)};
    const agreed = await confirm({
      title: t(`wins.offer.${answer}.question`, terms),
      message: t(`wins.offer.${answer}.outcome`, terms),
      confirmLabel: t(`wins.offer.${answer}.confirm`),
      destructive: answer === 'decline',
    });
    if (!agreed) {
      return;
    }
    const {error} = await answerOffer({offerId: offer.id, answer});
    if (error) {
      toast.refusal(error);
    } else {
      toast.success(t(`wins.offer.${answer}.done`));
    }
  };

  return (
    <OfferPanel
      role="article"
      aria-label={t('wins.offer.label', {title: item.title})}>
      <Stack row wrap gap={2} justify="space-between">
        <Badge
          solid
          tone="brand"
          icon="sparkles"
          label={t('wins.offer.badge')}
        />
        <Label variant="caption" tone="muted">
          {t('wins.offer.ends', {time: format.when(offer.expiresAt)})}
        </Label>
      </Stack>
      <ItemSummary
        item={item}
        showTitle={showTitle}
        amount={amount}
        currency={currency}
      />
      <Text variant="label" weight="regular" tone="muted">
        {t('wins.offer.terms')}
      </Text>
      <Divider />
      <SoldBy seller={offer.seller} />
      <Stack row wrap gap={2}>
        {ANSWERS.map(({answer, variant}) => (
          <EvenButton
            key={answer}
            small
            variant={variant}
            label={t(`wins.offer.${answer}.button`)}
            loading={isLoading && originalArgs.answer === answer}
            disabled={isLoading || isSuccess}
            onPress={() => give(answer)}
          />
        ))}
      </Stack>
    </OfferPanel>
  );
};

export default OfferCard;
