import styled from 'styled-components/native';
import Input from '../../components/Kit/Input';
import Segments from '../../components/Kit/Segments';
import {color, radius} from './tokens';

// Wide enough at any text size that the button beside it wraps, not the name.
export const RowMain = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({theme}) => Math.min(100, 50 * theme.textScale)}%;
`;

export const SearchInput = styled(Input).attrs({maxScale: 1.4})`
  padding-end: 0;
  background-color: ${color('card')};
  border-color: ${color('card')};
`;

export const ProfileTabs = styled(Segments)`
  border-radius: ${radius('md')};
  border-bottom-width: 0;
`;
