import {LIMITS} from '@dallal/rules/limits';
import {useTranslation} from 'react-i18next';
import Card from '../Kit/Card';
import PhoneField from '../Kit/PhoneField';
import TextField from '../Kit/TextField';
import EmailField from './EmailField';

const ContactFields = ({control}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <TextField
        control={control}
        name="displayName"
        label={t('entry.profile.name')}
        hint={t('entry.profile.nameHint')}
        limit={LIMITS.name}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('entry.phone')}
        hint={t('entry.profile.phoneHint')}
      />
      <EmailField
        optional
        control={control}
        name="contactEmail"
        label={t('entry.profile.email')}
        hint={t('entry.profile.emailHint')}
      />
    </Card>
  );
};

export default ContactFields;
