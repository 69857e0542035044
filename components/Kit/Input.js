import {useImperativeHandle, useRef, useState} from 'react';
import {useTheme} from 'styled-components/native';
import {Entry, InputBox} from '../../assets/css/Kit/Field.styles';
import {directionOf} from '../../utils/script';
import useAutoFocus from './useAutoFocus';

const Input = ({
  ref,
  label,
  invalid,
  leading,
  trailing,
  ltr,
  maxScale,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const focusesAtOnce = useAutoFocus(input, autoFocus);
  const direction = ltr ? 'ltr' : directionOf(props.value, theme.direction);
  return (
    <InputBox $invalid={invalid} $focused={focused} style={style}>
      {leading}
      <Entry
        ref={input}
        autoFocus={focusesAtOnce}
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        dir={direction}
        style={{writingDirection: props.dir ?? direction}}
        allowFontScaling={false}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        placeholderTextColor={theme.colors.placeholder}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        $ltr={ltr}
        $maxScale={maxScale}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </InputBox>
  );
};

export default Input;
