import styled from 'styled-components/native';
import Button from '../../../components/Kit/Button';

// Two of these share a row evenly, and stack once large text needs the width.
export const EvenButton = styled(Button)`
  flex-grow: 1;
  flex-basis: ${({theme}) => Math.min(theme.textScale, 1.6) * 110}px;
`;
