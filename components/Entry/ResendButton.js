import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Kit/Button';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

const ResendButton = ({readyAt, ...props}) => {
  const {t} = useTranslation();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((readyAt - now) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  return isWaiting ? (
    <Stack pad={3}>
      <Text variant="label" weight="regular" tone="muted" align="center">
        {t('entry.resendIn', {count: seconds})}
      </Text>
    </Stack>
  ) : (
    <Button small variant="ghost" label={t('entry.resend')} {...props} />
  );
};

export default ResendButton;
