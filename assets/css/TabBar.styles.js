import styled from 'styled-components/native';
import Fade from '../../components/Kit/Fade';
import Text from '../../components/Kit/Text';
import Touchable from '../../components/Kit/Touchable';
import {centered, color, radius, raised, size} from './tokens';

const INSET = 8;

// A list fades out behind the bar, so that no scraps of it show underneath.
export const Ground = styled(Fade).attrs({tone: 'page'})`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  height: ${({$bottom}) => Math.max($bottom, INSET)}px;
`;

export const Dock = styled.View`
  position: absolute;
  left: ${INSET}px;
  right: ${INSET}px;
  bottom: ${({$bottom}) => Math.max($bottom, INSET)}px;
  align-items: center;
`;

export const Bar = styled.View`
  ${raised}
  shadow-opacity: 0.14;
  shadow-radius: 16px;
  elevation: 8;
  flex-direction: row;
  align-items: flex-end;
  width: 100%;
  max-width: 560px;
  border-radius: ${radius('md')};
  border-width: 1px;
  border-color: ${color('border')};
  background-color: ${color('card')};
`;

export const Slot = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: flex-end;
  min-height: ${size(52)};
  padding-top: 4px;
  padding-bottom: 3px;
`;

export const RaisedSlot = styled(Slot)`
  margin-top: ${size(-36)};
`;

export const Glyph = styled.View`
  ${centered}
  width: ${size(48)};
  height: ${size(26)};
  border-radius: ${size(13)};
  background-color: ${({theme, $tone}) => ($tone ? theme.tint($tone) : 'transparent')};
`;

export const Dot = styled.View`
  position: absolute;
  top: 0;
  end: ${size(8)};
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border-width: 2px;
  border-color: ${color('card')};
  background-color: ${color('danger')};
`;

export const Disc = styled.View`
  ${centered}
  width: ${size(64)};
  height: ${size(64)};
  margin-bottom: ${size(-4)};
  border-radius: ${size(32)};
  border-width: ${size(5)};
  border-color: ${color('card')};
  background-color: ${color('accent')};
`;

// As in the platforms' own tab bars, five labels in a row cannot grow.
export const SlotLabel = styled(Text).attrs({
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxScale: 1,
})`
  max-width: 100%;
`;
