import {groupDigits} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import Banner from '../Kit/Banner';
import Card from '../Kit/Card';
import Figures from '../Kit/Figures';
import FollowButton from '../Kit/FollowButton';
import Stack from '../Kit/Stack';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';

const SellerSummary = ({seller, onUnblock}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {ratingAvg, ratingCount, followerCount} = seller;

  return (
    <Card>
      <Stack row gap={4}>
        <Avatar person={seller} size={72} />
        <Stack grow gap={0.5}>
          <Text role="heading" variant="title" maxScale={1.4}>
            {format.name(seller)}
          </Text>
          {ratingCount > 0 && <Stars value={ratingAvg} size={16} />}
          <Text variant="caption" tone="muted">
            {t('browse.seller.since', {month: format.month(seller.createdAt)})}
          </Text>
        </Stack>
      </Stack>
      <Figures
        figures={[
          {
            label: t('browse.seller.average'),
            value: ratingCount > 0 ? ratingAvg.toFixed(1) : '–',
          },
          {
            label: t('browse.seller.ratingCount', {count: ratingCount}),
            value: groupDigits(String(ratingCount)),
          },
          {
            label: t('browse.seller.followers', {count: followerCount}),
            value: groupDigits(String(followerCount)),
          },
        ]}
      />
      {seller.blocked ? (
        <Banner
          icon="ban"
          message={t('browse.seller.blocked')}
          action={{label: t('browse.seller.unblock'), onPress: onUnblock}}
        />
      ) : (
        <FollowButton seller={seller} following={seller.following} />
      )}
    </Card>
  );
};

export default SellerSummary;
