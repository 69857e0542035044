import styled from 'styled-components/native';
import {centered, color, radius, space} from './tokens';

export const Settlement = styled.View`
  gap: ${space(2.5)};
  padding: ${space(3)};
  border-top-width: 1px;
  border-top-color: ${color('border')};
`;

export const Figure = styled.View`
  ${centered}
  flex-grow: 1;
  flex-basis: ${({theme}) => (theme.textScale > 1.15 ? '40%' : '20%')};
  padding: ${space(2)} 0;
  border-radius: ${radius('md')};
  background-color: ${color('sunken')};
`;

export const Meter = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${color('border')};
`;

export const MeterFill = styled.View`
  width: ${({$share}) => $share * 100}%;
  height: 6px;
  background-color: ${color('success')};
`;

export const LineTitle = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: 45%;
  gap: ${space(0.5)};
`;
