import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useBlock from '../../hooks/useBlock';
import useMe from '../../hooks/useMe';
import useReport from '../../hooks/useReport';
import {useSellerQuery} from '../../store/api/browse';
import ActionSheet from '../Kit/ActionSheet';
import QueryState from '../Kit/QueryState';
import Screen from '../Kit/Screen';
import SellerLists from './SellerLists';
import SellerSummary from './SellerSummary';

const SellerProfile = ({route}) => {
  const {t} = useTranslation();
  const {sellerId} = route.params;
  const me = useMe();
  const report = useReport();
  const {block, unblock} = useBlock();
  const query = useSellerQuery(sellerId, {refetchOnMountOrArgChange: true});
  const [choosing, setChoosing] = useState(false);

  const actionsOn = seller => [
    {
      icon: 'flag-outline',
      label: t('browse.seller.report'),
      onPress: () => report({targetType: 'user', targetId: sellerId}),
    },
    !seller.blocked && {
      icon: 'ban',
      label: t('browse.seller.block'),
      destructive: true,
      onPress: () => block(seller),
    },
  ];

  return (
    <Screen
      wide
      title={t('browse.seller.title')}
      actions={[
        query.currentData &&
          sellerId !== me.id && {
            icon: 'ellipsis-vertical',
            label: t('kit.more'),
            onPress: () => setChoosing(true),
          },
      ]}>
      <QueryState query={query}>
        {seller => (
          <>
            <SellerLists
              key={sellerId}
              sellerId={sellerId}
              summary={
                <SellerSummary
                  seller={seller}
                  onUnblock={() => unblock(seller)}
                />
              }
            />
            <ActionSheet
              visible={choosing}
              title={seller.displayName}
              actions={actionsOn(seller)}
              onClose={() => setChoosing(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default SellerProfile;
