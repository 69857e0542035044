import styled from 'styled-components/native';
import {color, radius, space} from './tokens';

export const Quote = styled.View`
  gap: ${space(1)};
  padding: ${space(3)};
  border-radius: ${radius('md')};
  background-color: ${color('sunken')};
`;
