import styled from 'styled-components/native';
import {
  centered,
  color,
  covering,
  radius,
  raised,
  size,
  space,
} from '../tokens';

export const Box = styled.View`
  flex-direction: ${({$row}) => ($row ? 'row' : 'column')};
  flex-wrap: ${({$wrap}) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({$align}) => $align};
  justify-content: ${({$justify}) => $justify};
  gap: ${({theme, $gap}) => theme.space($gap)}px;
  ${({theme, $pad}) => $pad > 0 && `padding: ${theme.space($pad)}px;`}
  ${({$grow}) => $grow && 'flex: 1;'}
`;

export const Panel = styled.View`
  background-color: ${color('card')};
  border-radius: ${radius('lg')};
  padding: ${({$flush}) => space($flush ? 0 : 4)};
  gap: ${({$flush}) => space($flush ? 0 : 3)};
  ${raised}
`;

export const PanelTitle = styled.View`
  padding: ${space(4)} ${space(4)} ${space(1)};
`;

export const RowFrame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  min-height: ${size(56)};
  padding: ${space(2.5)} ${space(4)};
`;

export const Tile = styled.View`
  ${centered}
  width: ${({$size}) => size($size)};
  height: ${({$size}) => size($size)};
  border-radius: ${({$round}) => radius($round ? 'pill' : 'md')};
  background-color: ${({theme, $tone}) => theme.tint($tone)};
`;

export const Rule = styled.View`
  height: 1px;
  background-color: ${color('border')};
`;

export const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  flex-shrink: 1;
  gap: ${space(1)};
  padding: ${space(0.5)} ${space(2)};
  border-radius: ${radius('sm')};
  background-color: ${({$fill}) => $fill};
`;

export const PillSlot = styled.View`
  flex-direction: row;
  max-width: 100%;
`;

export const Notice = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${space(2)};
  padding: 0 ${space(3)};
  border-radius: ${({$edge}) => ($edge ? '0px' : radius('md'))};
  overflow: hidden;
  background-color: ${color('card')};
`;

export const NoticeText = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: 55%;
  padding: ${space(2.5)} 0;
`;

// Laid over an opaque card, so that a notice also reads on top of a photo.
export const Wash = styled.View`
  ${covering}
  background-color: ${({theme, $tone}) => theme.tint($tone)};
`;
