import {useTheme} from 'styled-components/native';
import {Notice, NoticeText, Wash} from '../../assets/css/Kit/Surfaces.styles';
import useSpoken from '../../hooks/useSpoken';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  warning: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
};

const Banner = ({
  title,
  message,
  tone = 'warning',
  icon = ICONS[tone] ?? 'information-circle',
  action,
  edge,
}) => {
  const ink = useTheme().ink(tone);
  useSpoken(tone === 'danger' && (title ?? message));
  return (
    <Notice role={tone === 'danger' ? 'alert' : 'status'} $edge={edge}>
      <Wash $tone={tone} />
      <Icon name={icon} tone={ink} />
      <NoticeText>
        {title ? (
          <Text
            variant="label"
            maxScale={edge ? 1.4 : undefined}
            weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text
          variant="label"
          maxScale={edge ? 1.4 : undefined}
          weight="regular">
          {message}
        </Text>
      </NoticeText>
      {action && <Button small variant="ghost" tone={ink} {...action} />}
    </Notice>
  );
};

export default Banner;
