import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useMe from '../../hooks/useMe';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import PersonHeading from '../Kit/PersonHeading';
import Row from '../Kit/Row';
import Screen from '../Kit/Screen';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';
import RowGroup from './RowGroup';

const Account = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMe();

  const linkTo = (route, params) => ({
    title: t(`me.rows.${route}.title`),
    label: t(`me.rows.${route}.title`),
    subtitle: t(`me.rows.${route}.hint`),
    onPress: () => navigation.navigate(route, params),
  });

  return (
    <Screen scroll title={t('shell.tabs.Account')}>
      <Card>
        <PersonHeading person={me}>
          {me.ratingCount > 0 && (
            <Stars value={me.ratingAvg} count={me.ratingCount} />
          )}
          <Text ltr variant="label" tone="muted">
            {format.phone(me.phone)}
          </Text>
        </PersonHeading>
        <Button
          small
          variant="secondary"
          icon="create-outline"
          label={t('me.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <RowGroup>
        <Row
          icon="notifications-outline"
          tone="warning"
          {...linkTo('Reminders')}
        />
        <Row icon="heart-outline" tone="accent" {...linkTo('Following')} />
        {me.isSeller && (
          <Row
            icon="storefront-outline"
            tone="success"
            {...linkTo('SellerProfile', {sellerId: me.id})}
          />
        )}
      </RowGroup>
      <RowGroup>
        {me.isOperator && (
          <Row
            icon="shield-checkmark-outline"
            tone="brand"
            {...linkTo('Reports')}
          />
        )}
        <Row icon="settings-outline" tone="muted" {...linkTo('Settings')} />
      </RowGroup>
    </Screen>
  );
};

export default Account;
