import styled from 'styled-components/native';
import {color, radius, space} from './tokens';

export const WordPill = styled.View`
  flex-direction: row;
  align-items: center;
  max-width: 100%;
  padding-start: ${space(4)};
  border-radius: ${radius('xl')};
  background-color: ${color('sunken')};
`;
