import {opacify} from 'polished';
import {Animated} from 'react-native';
import styled, {css} from 'styled-components/native';
import Fade from '../../../components/Kit/Fade';
import Touchable from '../../../components/Kit/Touchable';
import {
  centered,
  color,
  column,
  covering,
  radius,
  size,
  space,
  target,
} from '../tokens';

// Small text over a detailed photo needs more cover than the band does.
export const smoke = ({theme}) => opacify(0.15, theme.colors.glass);

export const glass = css`
  border-radius: ${radius('lg')};
  background-color: ${smoke};
`;

export const Hall = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${color('stage')};
`;

export const Cover = styled.View`
  ${covering}
  pointer-events: none;
`;

export const Backdrop = styled.Image`
  ${covering}
  opacity: 0.55;
`;

/** Lets a touch through to the stage wherever it has no child. */
export const Layer = styled.View.attrs({pointerEvents: 'box-none'})``;

export const Front = styled.KeyboardAvoidingView`
  flex: 1;
`;

export const Band = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space(1)};
  padding: ${({theme, $top}) => $top + theme.space(1)}px ${space(1)} ${space(2)};
  background-color: ${color('glass')};
`;

export const BandTitle = styled(Touchable)`
  flex: 1;
  margin-end: ${space(0.5)};
  flex-direction: row;
  align-items: center;
  gap: ${space(2)};
  min-height: ${target};
`;

export const BandEnd = styled.View`
  margin-end: ${space(2)};
`;

export const Middle = styled.View`
  flex: 1;
  overflow: hidden;
`;

export const Showcase = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: ${({theme}) => theme.width}px;
  max-height: 100%;
`;

// Fills what the photo leaves of the stage, so that the photo ends in no hard line.
export const Apron = styled(Fade).attrs({tone: 'sunken'})`
  ${covering}
  top: ${({theme}) => theme.width}px;
  min-height: ${target};
`;

export const Floor = styled(Layer)`
  flex: 1;
  gap: ${space(2)};
  padding: ${space(2)} ${space(3)};
`;

export const Wings = styled(Layer)`
  flex: 1;
  flex-direction: row;
  justify-content: space-between;
  gap: ${space(2)};
`;

export const Talk = styled(Layer)`
  flex: 1;
  max-width: ${size(320)};
  justify-content: flex-end;
  gap: ${space(1.5)};
`;

export const Pinned = styled(Layer)`
  align-items: flex-start;
  gap: ${space(1)};
`;

export const Rail = styled.ScrollView.attrs(({theme}) => ({
  showsVerticalScrollIndicator: false,
  alwaysBounceVertical: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {gap: theme.space(1.5)},
}))`
  flex-grow: 0;
  flex-shrink: 0;
  align-self: flex-end;
  max-height: 100%;
`;

export const RailTile = styled(Touchable)`
  ${centered}
  ${glass}
  min-width: ${size(58)};
  min-height: ${target};
  padding: ${space(1.5)} ${space(2)} ${space(1)};
`;

export const Signal = styled.View`
  ${glass}
  flex-direction: row;
  align-items: center;
  align-self: center;
  gap: ${space(2)};
  padding: ${space(1.5)} ${space(3)};
`;

export const DockGround = styled.View`
  background-color: ${({$filled}) => ($filled ? color('sunken') : 'transparent')};
`;

export const Dock = styled.View`
  ${column}
  max-width: 840px;
  gap: ${space(2)};
  padding: ${space(3)} ${space(3)}
    ${({theme, $bottom}) => Math.max($bottom, theme.space(3))}px;
  border-top-left-radius: ${radius('xl')};
  border-top-right-radius: ${radius('xl')};
  background-color: ${color('sunken')};
`;

export const Scrap = styled(Animated.View)`
  position: absolute;
  top: -20px;
  width: 8px;
  height: 14px;
  border-radius: 2px;
`;
