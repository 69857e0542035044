import {useTranslation} from 'react-i18next';
import useBlock from '../../hooks/useBlock';
import useFormat from '../../hooks/useFormat';
import {useBlockPagesInfiniteQuery} from '../../store/api/moderation';
import {rowsOf} from '../../utils/pages';
import Avatar from '../Kit/Avatar';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import PagedList from '../Kit/PagedList';
import Row from '../Kit/Row';
import Screen from '../Kit/Screen';
import Text from '../Kit/Text';

const BlockedUsers = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const query = useBlockPagesInfiniteQuery();
  const {unblock} = useBlock();

  return (
    <Screen title={t('me.blocked.title')}>
      <PagedList
        query={query}
        header={
          rowsOf(query.data).length > 0 && (
            <Text tone="muted">{t('me.blocked.intro')}</Text>
          )
        }
        empty={{
          icon: 'ban-outline',
          title: t('me.blocked.empty'),
          message: t('me.blocked.emptyHint'),
        }}
        renderItem={({item: person}) => (
          <Card flush>
            <Row
              leading={<Avatar person={person} />}
              title={format.name(person)}
              aside={
                <Button
                  small
                  variant="secondary"
                  label={t('me.blocked.unblock')}
                  accessibilityLabel={t('me.blocked.unblockName', {
                    name: format.name(person),
                  })}
                  onPress={() => unblock(person)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
};

export default BlockedUsers;
