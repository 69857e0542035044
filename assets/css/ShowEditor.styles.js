import styled from 'styled-components/native';
import Touchable from '../../components/Kit/Touchable';
import {WideButton} from './Kit/WideButton.styles';
import {centered, color, radius, space, target} from './tokens';

export const FooterButton = styled(WideButton).attrs(({theme}) => ({
  small: theme.isNarrow,
}))``;

export const Half = styled.View`
  flex-grow: 1;
  flex-basis: ${({theme}) => (theme.textScale > 1.3 ? '100%' : '40%')};
`;

export const Toolbar = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${space(2)};
  padding: ${space(3)} ${space(4)} ${space(2)};
`;

export const itemsContent = theme => ({
  flexGrow: 1,
  paddingHorizontal: theme.space(4),
  paddingVertical: theme.space(1),
});

export const ItemSlot = styled.View`
  padding-bottom: ${space(2)};
`;

export const Terms = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space(2.5)};
`;

export const Days = styled.View`
  flex-direction: row;
  padding: 0 ${space(1)};
`;

export const DaySlot = styled.View`
  ${centered}
  flex: 1;
`;

export const Day = styled(Touchable)`
  ${centered}
  width: ${target};
  height: ${target};
  border-radius: ${radius('md')};
  border-width: 1px;
  border-color: ${({$today}) => ($today ? color('brand') : 'transparent')};
  background-color: ${({$selected}) =>
    $selected ? color('brand') : 'transparent'};
`;

// Room for six weeks, so that the arrows stay under the thumb from month to month.
export const Weeks = styled.View`
  min-height: ${({theme}) => theme.target * 6}px;
  justify-content: space-around;
`;

// The hour stands left of the minutes in both languages.
export const ClockFace = styled.View`
  flex-grow: 1;
  flex-basis: ${({theme}) => theme.size(150) * Math.min(theme.textScale, 1.6)}px;
  flex-direction: ${({theme}) => (theme.isRtl ? 'row-reverse' : 'row')};
  align-items: center;
  gap: ${space(1)};
`;
