import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import useSpoken from '../../hooks/useSpoken';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

const Field = ({label, hint, error, optional, children, style}) => {
  const {t} = useTranslation();
  const problem = error && t(`fields.${error}`);
  useSpoken(problem);
  return (
    <Stack gap={1.5} style={style}>
      {label ? (
        <Stack row wrap gap={1.5}>
          <Label variant="label" weight="semibold">
            {label}
          </Label>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('kit.optional')}
            </Text>
          )}
        </Stack>
      ) : null}
      {children}
      {error ? (
        <Stack row gap={1} role="alert">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Label variant="caption" weight="medium" tone="danger">
            {problem}
          </Label>
        </Stack>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
};

export default Field;
