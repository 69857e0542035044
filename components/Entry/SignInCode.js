import {signInCode} from '@dallal/rules/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import {Address, ChangeButton} from '../../assets/css/SignIn.styles';
import useFormat from '../../hooks/useFormat';
import {useVerifyCodeMutation} from '../../store/api/account';
import {sessionEnded} from '../../store/session';
import Card from '../Kit/Card';
import CodeField from '../Kit/CodeField';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import ResendButton from './ResendButton';
import SignInFrame from './SignInFrame';
import useCodeRequest from './useCodeRequest';

const codeForm = z.object({code: signInCode});

const SignInCode = ({navigation, route}) => {
  const {identifier, resendAt} = route.params;
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const request = useCodeRequest(navigation.setParams);
  const [verifyCode, check] = useVerifyCodeMutation();
  const {control, handleSubmit, setValue, setFocus} = useForm({
    resolver: zodResolver(codeForm),
    reValidateMode: 'onSubmit',
    defaultValues: {code: ''},
  });
  const typed = useWatch({control, name: 'code'});

  const submit = handleSubmit(async ({code}) => {
    request.reset();
    const {error} = await verifyCode({identifier, code, locale: i18n.language});
    if (error?.code === 'suspended') {
      dispatch(sessionEnded(error));
      navigation.goBack();
    }
  });
  const typeAgain = () => {
    check.reset();
    setValue('code', '');
    setFocus('code');
  };
  const resend = () => {
    typeAgain();
    request.send(identifier);
  };
  const remedies = {code_wrong: typeAgain, code_locked: resend};

  return (
    <SignInFrame
      refusal={request.refusal ?? check.error}
      onRetry={request.refusal ? resend : remedies[check.error?.code]}
      action={{
        label: t('entry.signIn'),
        loading: check.isLoading,
        onPress: submit,
      }}>
      <Card>
        <Stack gap={0}>
          <Text tone="muted">{t('entry.sentTo')}</Text>
          <Stack row wrap gap={2} justify="space-between">
            <Address ltr weight="semibold" maxScale={1.4}>
              {format.identifier(identifier)}
            </Address>
            <ChangeButton
              small
              variant="ghost"
              label={t('entry.change')}
              onPress={() => navigation.goBack()}
            />
          </Stack>
        </Stack>
        <CodeField
          control={control}
          name="code"
          label={t('entry.code')}
          refused={
            check.error?.code === 'code_wrong' &&
            typed === check.originalArgs.code
          }
          onComplete={() => submit()}
        />
        <ResendButton
          key={resendAt}
          readyAt={resendAt}
          loading={request.isSending}
          onPress={resend}
        />
      </Card>
    </SignInFrame>
  );
};

export default SignInCode;
