import {useTranslation} from 'react-i18next';
import {ThemeProvider} from 'styled-components/native';
import {paletteFor} from '../../constants/theme';
import {useLeaveOverlay} from '../../context/OverlayContext';
import useResting from '../../hooks/useResting';
import Button from './Button';
import Overlay from './Overlay';
import SheetFrame from './SheetFrame';
import Text from './Text';

const DOUBLE_TAP_MS = 350;
const UNDIMMED = {opacity: 1};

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
  // The second half of a double tap must not agree to what the first one asked.
  const resting = useResting(title, {restMs: DOUBLE_TAP_MS, atFirst: true});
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
                disabled={resting}
                style={UNDIMMED}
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
