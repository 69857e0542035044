import {useTranslation} from 'react-i18next';
import {SearchPill} from '../../assets/css/Home.styles';
import {Label} from '../../assets/css/Kit/Controls.styles';
import Icon from '../Kit/Icon';
import Screen from '../Kit/Screen';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import ShowFeed from './ShowFeed';

const Home = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen
      wide
      bar={
        <Stack row>
          <Text role="heading" variant="title" tone="onBar" maxScale={1}>
            {t('browse.brand')}
          </Text>
          <SearchPill
            label={t('kit.search')}
            onPress={() => navigation.navigate('Search')}>
            <Icon name="search" size={18} tone="muted" />
            <Label
              variant="label"
              weight="regular"
              tone="muted"
              maxScale={1.4}
              numberOfLines={1}>
              {t('kit.search')}
            </Label>
          </SearchPill>
        </Stack>
      }
      actions={[
        {
          icon: 'notifications-outline',
          label: t('browse.reminders.title'),
          onPress: () => navigation.navigate('Reminders'),
        },
      ]}>
      <ShowFeed />
    </Screen>
  );
};

export default Home;
