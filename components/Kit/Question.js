import {useTranslation} from 'react-i18next';
import {ThemeProvider} from 'styled-components/native';
import {paletteFor} from '../../constants/theme';
import {useLeaveOverlay} from '../../context/OverlayContext';
import Button from './Button';
import Overlay from './Overlay';
import SheetFrame from './SheetFrame';
import Text from './Text';

const Answer = ({onPress, ...props}) => {
  const leave = useLeaveOverlay();
  return <Button {...props} onPress={() => leave(onPress)} />;
};

const Question = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  dark,
  answer,
}) => {
  const {t} = useTranslation();
  const decline = () => answer(false);
  return (
    <ThemeProvider theme={paletteFor(dark)}>
      <Overlay label={title} onClose={decline}>
        <SheetFrame
          title={title}
          onClose={decline}
          footer={
            <>
              <Answer
                label={confirmLabel}
                tone={destructive ? 'danger' : 'brand'}
                onPress={() => answer(true)}
              />
              <Answer
                label={cancelLabel ?? t('kit.cancel')}
                variant="outline"
                tone="text"
                onPress={decline}
              />
            </>
          }>
          {message ? <Text tone="muted">{message}</Text> : null}
        </SheetFrame>
      </Overlay>
    </ThemeProvider>
  );
};

export default Question;
