import {groupDigits} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import Banner from '../Kit/Banner';
import Card from '../Kit/Card';
import Figures from '../Kit/Figures';
import FollowButton from '../Kit/FollowButton';
import PersonHeading from '../Kit/PersonHeading';
import Stars from '../Kit/Stars';

const SellerSummary = ({seller, onUnblock}) => {
  const {t} = useTranslation();
  const {ratingAvg, ratingCount, followerCount} = seller;

  return (
    <Card>
      <PersonHeading person={seller}>
        {ratingCount > 0 && <Stars value={ratingAvg} size={16} />}
      </PersonHeading>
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
