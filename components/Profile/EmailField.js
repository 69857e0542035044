import TextField from '../Kit/TextField';

const EmailField = props => (
  <TextField
    ltr
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="name@example.com"
    {...props}
  />
);

export default EmailField;
