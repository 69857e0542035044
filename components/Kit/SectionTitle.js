import {Label} from '../../assets/css/Kit/Controls.styles';
import Stack from './Stack';

const SectionTitle = ({title, action, style}) => (
  <Stack row wrap gap={1} justify="space-between" style={style}>
    <Label role="heading" variant="heading">
      {title}
    </Label>
    {action}
  </Stack>
);

export default SectionTitle;
