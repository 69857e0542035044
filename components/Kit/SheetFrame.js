import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Content,
  Dock,
  Foot,
  Head,
  Scrim,
  Surface,
} from '../../assets/css/Kit/Sheet.styles';
import useEntrance from '../../hooks/useEntrance';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

const SheetFrame = ({
  title,
  onClose,
  footer,
  scroll = true,
  flush,
  tall,
  children,
}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const entrance = useEntrance(120);
  const close = () => onClose();

  return (
    <Dock behavior="padding" keyboardVerticalOffset={-bottom} $top={top}>
      <Scrim aria-hidden tabIndex={-1} onPress={close} />
      <Surface $bottom={bottom} $tall={tall} style={entrance}>
        <Head>
          <Stack grow>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxScale={1.7}>
              {title}
            </Text>
          </Stack>
          <IconButton
            icon="close"
            tone="muted"
            label={t('kit.close')}
            onPress={close}
          />
        </Head>
        {scroll ? <Content $flush={flush}>{children}</Content> : children}
        {footer && <Foot>{footer}</Foot>}
      </Surface>
    </Dock>
  );
};

export default SheetFrame;
