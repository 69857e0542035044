import * as field from '@dallal/rules/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import useOnline from '../../hooks/useOnline';
import {useSignInMethodsQuery} from '../../store/api/account';
import Card from '../Kit/Card';
import PhoneField from '../Kit/PhoneField';
import Segments from '../Kit/Segments';
import EmailField from '../Profile/EmailField';
import SessionNotice from './SessionNotice';
import SignInFrame from './SignInFrame';
import useCodeRequest from './useCodeRequest';

const FORMS = {
  email: z.object({email: field.optionalEmail.refine(Boolean, 'required')}),
  phone: z.object({phone: field.phone}),
};

const SignIn = ({navigation}) => {
  const {t} = useTranslation();
  const online = useOnline();
  const {data: offered} = useSignInMethodsQuery(undefined, {skip: !online});
  const request = useCodeRequest(sent =>
    navigation.navigate('SignInCode', sent),
  );
  const [method, setMethod] = useState('email');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(FORMS[method]),
    defaultValues: {email: '', phone: ''},
  });
  const submit = handleSubmit(typed => request.send(typed[method]));
  const IdentifierField = method === 'email' ? EmailField : PhoneField;

  return (
    <SignInFrame
      refusal={request.refusal}
      action={{
        label: t('entry.sendCode'),
        loading: request.isSending,
        onPress: submit,
      }}>
      <SessionNotice />
      <Card title={t('entry.welcome')}>
        {offered?.phone && (
          <Segments
            options={Object.keys(FORMS).map(value => ({
              value,
              label: t(`entry.by.${value}`),
            }))}
            value={method}
            onChange={chosen => {
              request.reset();
              setMethod(chosen);
            }}
          />
        )}
        <IdentifierField
          key={method}
          control={control}
          name={method}
          label={t(`entry.${method}`)}
          hint={t('entry.codeHint')}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Card>
    </SignInFrame>
  );
};

export default SignIn;
