import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {Brand, Column, Form, Logo} from '../../assets/css/SignIn.styles';
import logo from '../../assets/images/logo.png';
import useKeyboardOpen from '../../hooks/useKeyboardOpen';
import useLanguage from '../../hooks/useLanguage';
import useRefusalText from '../../hooks/useRefusalText';
import Banner from '../Kit/Banner';
import Button from '../Kit/Button';
import Screen from '../Kit/Screen';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

/** What both steps of signing in share. After a refusal, the button is Retry. */
const SignInFrame = ({action, refusal, onRetry = action.onPress, children}) => {
  const {t} = useTranslation();
  const refusalText = useRefusalText();
  // Beside a keyboard or in large text, a small phone has room for the form alone.
  const isTyping = useKeyboardOpen();
  const {isLargeText, isBroad} = useTheme();
  const language = useLanguage();
  const other = language.options.find(({value}) => value !== language.value);
  const button = refusal ? (
    <Stack gap={2}>
      <Banner tone="danger" message={refusalText(refusal)} />
      <Button label={t('kit.retry')} icon="refresh" onPress={onRetry} />
    </Stack>
  ) : (
    <Button {...action} />
  );

  return (
    <Screen bare scroll footer={!isBroad && button}>
      {!isTyping && (
        <Stack row justify="flex-end">
          <Button
            small
            variant="secondary"
            icon="globe-outline"
            label={other.label}
            onPress={() => language.onChange(other.value)}
          />
        </Stack>
      )}
      <Column>
        {!isTyping && (
          <Brand>
            {!isLargeText && <Logo source={logo} aria-hidden />}
            <Text
              role="heading"
              variant="display"
              tone="brand"
              align="center"
              maxScale={1.3}>
              {t('entry.name')}
            </Text>
            {!isLargeText && (
              <Text tone="muted" align="center">
                {t('entry.tagline')}
              </Text>
            )}
          </Brand>
        )}
        <Form>
          {children}
          {isBroad && button}
        </Form>
      </Column>
    </Screen>
  );
};

export default SignInFrame;
