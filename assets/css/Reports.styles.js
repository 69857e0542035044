import styled from 'styled-components/native';
import Button from '../../components/Kit/Button';
import {color, radius, space} from './tokens';

export const Quote = styled.View`
  gap: ${space(1)};
  padding: ${space(3)};
  border-radius: ${radius('md')};
  background-color: ${color('sunken')};
`;

export const Verdict = styled(Button)`
  flex-grow: 1;
`;
