import styled from 'styled-components/native';
import Row from '../../components/Kit/Row';
import {radius} from './tokens';

export const Reason = styled(Row)`
  border-radius: ${radius('md')};
  border-width: 1px;
  border-color: ${({theme, $checked}) => theme.tone($checked ? 'brand' : 'border')};
  background-color: ${({theme, $checked}) => ($checked ? theme.tint('brand') : 'transparent')};
`;
