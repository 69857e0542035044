import styled from 'styled-components/native';
import Touchable from '../../components/Kit/Touchable';
import {centered, color, covering, radius, size, space} from './tokens';

export const Source = styled(Touchable)`
  ${centered}
  flex-grow: 1;
  flex-basis: 40%;
  flex-direction: ${({$roomy}) => ($roomy ? 'column' : 'row')};
  min-height: ${({$roomy}) => size($roomy ? 84 : 50)};
  gap: ${({$roomy}) => space($roomy ? 1 : 2)};
  padding: ${space(2)};
  border-radius: ${radius('md')};
  border-width: 1.5px;
  border-style: dashed;
  border-color: ${({$invalid}) => color($invalid ? 'danger' : 'outline')};
  background-color: ${color('sunken')};
`;

export const Thumbnail = styled(Touchable)`
  overflow: hidden;
  border-radius: ${radius('md')};
`;

export const Veil = styled.View`
  ${covering}
  ${centered}
  gap: ${space(1)};
  padding: ${space(2)};
  background-color: ${color('glass')};
`;

export const Track = styled.View`
  align-self: stretch;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background-color: ${color('glass')};
`;

export const Progress = styled.View`
  height: 4px;
  background-color: ${color('white')};
`;

export const Ribbon = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding-bottom: ${space(0.5)};
  background-color: ${color('glass')};
`;
