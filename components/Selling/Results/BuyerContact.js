import {useTranslation} from 'react-i18next';
import {formatAmount} from '@dallal/rules/money';
import useFormat from '../../../hooks/useFormat';
import useMe from '../../../hooks/useMe';
import Avatar from '../../Kit/Avatar';
import ContactButtons from '../../Kit/ContactButtons';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';

/** A winner, and the ways to reach them with a message that lists what they won. */
const BuyerContact = ({show, buyer, items, total}) => {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const me = useMe();
  // Without direction marks, which some messaging apps draw as boxes.
  const money = amount => formatAmount(amount, show.currency, i18n.language);
  const message = [
    t('selling.message.greeting', {
      buyer: buyer.displayName,
      seller: me.displayName,
      show: show.title,
    }),
    ...items.map(({title, finalPrice}) =>
      t('selling.message.lot', {title, amount: money(finalPrice)}),
    ),
    items.length > 1 && t('selling.message.total', {amount: money(total)}),
    t('selling.message.closing'),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <>
      <Stack row>
        <Avatar person={buyer} />
        <Stack grow gap={0}>
          <Text weight="medium">{format.name(buyer)}</Text>
          {buyer.phone && (
            <Text
              selectable
              ltr
              maxScale={1.6}
              variant="label"
              weight="regular"
              tone="muted">
              {format.phone(buyer.phone)}
            </Text>
          )}
          {buyer.contactEmail && (
            <Text selectable ltr maxScale={1.6} variant="caption" tone="muted">
              {buyer.contactEmail}
            </Text>
          )}
        </Stack>
      </Stack>
      <ContactButtons person={buyer} message={message} />
    </>
  );
};

export default BuyerContact;
