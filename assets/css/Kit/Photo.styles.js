import {GestureHandlerRootView} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import Direction from '../../../components/Kit/Direction';
import {centered, color, covering, radius, space} from '../tokens';

export const Frame = styled.View`
  ${centered}
  overflow: hidden;
  background-color: ${({$fit}) => ($fit === 'cover' ? color('sunken') : 'transparent')};
  ${({theme, $size}) =>
    $size &&
    `width: ${theme.size($size)}px;
     height: ${theme.size($size)}px;
     border-radius: ${theme.radius.md}px;`}
`;

export const Picture = styled.Image`
  ${covering}
`;

export const Strip = styled(Direction)`
  ${covering}
`;

export const PagerFrame = styled.View`
  overflow: hidden;
  ${({$ratio}) => ($ratio ? `width: 100%; aspect-ratio: ${$ratio};` : 'flex: 1;')}
`;

export const LotNumber = styled.View`
  ${centered}
  position: absolute;
  top: ${space(1)};
  start: ${space(1)};
  min-width: ${space(5.5)};
  padding: 0 ${space(1)};
  border-radius: ${radius('sm')};
  background-color: ${color('glass')};
`;

export const Dots = styled.View`
  position: absolute;
  ${({$edge}) => $edge}: ${space(3)};
  align-self: center;
  flex-direction: row;
  gap: ${space(1.5)};
  padding: ${space(1.5)} ${space(2)};
  border-radius: ${radius('pill')};
  background-color: ${color('glass')};
  pointer-events: none;
`;

export const Dot = styled.View`
  width: ${({$current}) => ($current ? 14 : 6)}px;
  height: 6px;
  border-radius: 3px;
  opacity: ${({$current}) => ($current ? 1 : 0.55)};
  background-color: ${color('white')};
`;

export const Darkroom = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${color('stage')};
`;

export const ViewerBar = styled.View`
  position: absolute;
  ${({theme, $edge, $inset}) => `${$edge}: ${$inset + theme.space(3)}px;`}
  right: ${space(3)};
  left: ${space(3)};
  flex-direction: row;
  align-items: center;
  justify-content: ${({$edge}) => ($edge === 'top' ? 'flex-end' : 'center')};
  gap: ${space(4)};
`;

export const Lens = styled.View`
  flex: 1;
  overflow: hidden;
`;
