import {Switch} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Inert} from '../../assets/css/Kit/Field.styles';
import Row from './Row';

// The whole row is the switch, which makes it one large target with one label.
const SwitchRow = ({value, onChange, ...props}) => {
  const {colors} = useTheme();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Inert aria-hidden>
          <Switch
            value={value}
            trackColor={{true: colors.brand, false: colors.placeholder}}
            thumbColor={colors.white}
            activeThumbColor={colors.white}
          />
        </Inert>
      }
      {...props}
    />
  );
};

export default SwitchRow;
