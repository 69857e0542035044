import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Link} from '../../assets/css/Kit/Controls.styles';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import Icon from '../Kit/Icon';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

const SoldBy = ({seller}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  if (seller.deleted) {
    return (
      <Text variant="label" weight="regular" tone="muted">
        {t('wins.sellerDeleted')}
      </Text>
    );
  }
  return (
    <Link
      role="link"
      onPress={() =>
        navigation.navigate('SellerProfile', {sellerId: seller.id})
      }>
      <Avatar person={seller} />
      <Stack grow gap={0}>
        <Text variant="label" weight="semibold">
          {seller.displayName}
        </Text>
        {seller.phone ? (
          <Text ltr variant="label" tone="muted" maxScale={1.5}>
            {format.phone(seller.phone)}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Link>
  );
};

export default SoldBy;
