import styled from 'styled-components/native';
import Button from '../../../components/Kit/Button';

/** Shares a row with its neighbour, and takes a row of its own when the text is large. */
export const WideButton = styled(Button)`
  flex-grow: 1;
`;
