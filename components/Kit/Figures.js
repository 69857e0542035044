import {Figure} from '../../assets/css/Kit/Lot.styles';
import Stack from './Stack';
import Text from './Text';

const Figures = ({figures}) => (
  <Stack row wrap gap={2} align="stretch">
    {figures.filter(Boolean).map(({label, value}) => (
      <Figure key={label} accessible>
        <Text variant="heading" weight="bold" align="center" maxScale={1.6}>
          {value}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {label}
        </Text>
      </Figure>
    ))}
  </Stack>
);

export default Figures;
