import {Pressable} from 'react-native';

const PRESSED = {opacity: 0.7};
const DISABLED = {opacity: 0.45};

const Touchable = ({label, role = 'button', disabled, style, ...props}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={Boolean(disabled)}
    style={({pressed}) => [disabled && DISABLED, style, pressed && PRESSED]}
    {...props}
  />
);

export default Touchable;
