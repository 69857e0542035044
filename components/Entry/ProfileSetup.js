import {useTranslation} from 'react-i18next';
import useCurrencyOptions from '../../hooks/useCurrencyOptions';
import useKeyboardOpen from '../../hooks/useKeyboardOpen';
import useLanguage from '../../hooks/useLanguage';
import useOpenPage from '../../hooks/useOpenPage';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import ChipChoices from '../Kit/ChipChoices';
import Field from '../Kit/Field';
import Screen from '../Kit/Screen';
import SelectField from '../Kit/SelectField';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import ContactFields from '../Profile/ContactFields';
import useProfileForm from '../Profile/useProfileForm';
import useSignOut from '../Profile/useSignOut';

const ProfileSetup = () => {
  const {t} = useTranslation();
  const {control, save, isSaving} = useProfileForm();
  const language = useLanguage();
  const currencies = useCurrencyOptions();
  const openPage = useOpenPage();
  const isTyping = useKeyboardOpen();
  const signOut = useSignOut();

  return (
    <Screen
      scroll
      back={false}
      title={t('entry.profile.title')}
      subtitle={t('entry.profile.subtitle')}
      actions={[
        {icon: 'log-out-outline', label: t('me.signOut.row'), onPress: signOut},
      ]}
      footer={
        <>
          {!isTyping && (
            <Text variant="caption" tone="muted" align="center" maxScale={1.3}>
              {t('entry.profile.consent')}
            </Text>
          )}
          <Button
            label={t('entry.profile.save')}
            loading={isSaving}
            onPress={() => save()}
          />
        </>
      }>
      <ContactFields control={control} />
      <Card>
        <Field label={language.label}>
          <ChipChoices {...language} />
        </Field>
        <SelectField
          control={control}
          name="currency"
          label={t('entry.profile.currency')}
          hint={t('entry.profile.currencyHint')}
          options={currencies}
        />
      </Card>
      <Stack row wrap gap={0} justify="center">
        {['terms', 'privacy'].map(page => (
          <Button
            key={page}
            small
            role="link"
            variant="ghost"
            label={t(`shell.pages.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </Stack>
    </Screen>
  );
};

export default ProfileSetup;
