import {Box} from '../../assets/css/Kit/Surfaces.styles';

const Stack = ({
  row,
  gap = 3,
  align = row ? 'center' : 'stretch',
  justify = 'flex-start',
  wrap,
  grow,
  pad,
  ...props
}) => (
  <Box
    $row={row}
    $gap={gap}
    $align={align}
    $justify={justify}
    $wrap={wrap}
    $grow={grow}
    $pad={pad}
    {...props}
  />
);

export default Stack;
