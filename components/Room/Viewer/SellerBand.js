import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {BandTitle} from '../../../assets/css/Room/LiveRoom.styles';
import useFormat from '../../../hooks/useFormat';
import useReport from '../../../hooks/useReport';
import useShareAction from '../../../hooks/useShareAction';
import ActionSheet from '../../Kit/ActionSheet';
import Avatar from '../../Kit/Avatar';
import FollowButton from '../../Kit/FollowButton';
import IconButton from '../../Kit/IconButton';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import Audience from '../Audience';

const SellerBand = ({show}) => {
  const {t} = useTranslation();
  const {isNarrow} = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const report = useReport();
  const share = useShareAction(show);
  const [choosing, setChoosing] = useState(false);
  const {seller} = show;

  return (
    <>
      <IconButton
        icon="arrow-back"
        tone="white"
        label={t('room.leave')}
        onPress={() => navigation.goBack()}
      />
      <BandTitle
        accessibilityHint={t('room.band.profile')}
        onPress={() =>
          navigation.navigate('SellerProfile', {sellerId: seller.id})
        }>
        {!isNarrow && <Avatar person={seller} />}
        <Stack grow gap={0}>
          <Text weight="semibold" tone="white" numberOfLines={1} maxScale={1.3}>
            {format.name(seller)}
          </Text>
          <Audience />
        </Stack>
      </BandTitle>
      <FollowButton
        variant="secondary"
        small
        iconOnly={isNarrow}
        seller={seller}
        following={show.following}
      />
      <IconButton
        icon="ellipsis-vertical"
        tone="white"
        label={t('kit.more')}
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        title={show.title}
        onClose={() => setChoosing(false)}
        actions={[
          share,
          {
            icon: 'flag-outline',
            label: t('room.band.reportShow'),
            onPress: () => report({targetType: 'show', targetId: show.id}),
          },
          {
            icon: 'person-outline',
            label: t('room.band.reportSeller'),
            onPress: () => report({targetType: 'user', targetId: seller.id}),
          },
        ]}
      />
    </>
  );
};

export default SellerBand;
