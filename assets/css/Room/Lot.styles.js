import styled from 'styled-components/native';
import Button from '../../../components/Kit/Button';
import Touchable from '../../../components/Kit/Touchable';
import {centered, color, radius, size, space, target} from '../tokens';

export const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space(2.5)};
`;

export const Clock = styled.View`
  ${centered}
  min-width: ${size(76)};
  min-height: ${size(52)};
  padding: 0 ${space(2)};
  border-radius: ${radius('md')};
  background-color: ${({$fill}) => color($fill)};
`;

export const ClockFlag = styled.View`
  position: absolute;
  top: ${space(-5.5)};
  end: 0;
  width: ${size(200)};
  flex-direction: row;
  justify-content: flex-end;
  pointer-events: none;
`;

export const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space(1.5)};
  min-height: ${size(34)};
  padding: 0 ${space(2.5)};
  border-radius: ${radius('sm')};
  background-color: ${({$fill}) => color($fill)};
`;

export const StripText = styled.View`
  flex: 1;
`;

export const Paddle = styled(Touchable)`
  ${centered}
  flex: 1;
  flex-direction: ${({$stacked}) => ($stacked ? 'column' : 'row')};
  column-gap: ${space(2)};
  min-height: ${({$main}) => ($main ? size(56) : target)};
  padding: 0 ${space(1)};
  border-radius: ${radius('md')};
  background-color: ${({theme, $main}) => ($main ? theme.colors.brand : theme.tint('brand'))};
`;

export const StepTag = styled.View`
  padding: 0 ${space(1.5)};
  border-radius: ${radius('sm')};
  background-color: ${({theme}) => theme.tint('onFill')};
`;

export const OpeningHint = styled.View`
  ${centered}
  flex: 1;
  min-height: ${target};
`;

export const SideAction = styled(Button)`
  min-height: ${size(56)};
`;

export const MainAction = styled(SideAction)`
  flex: 1;
`;

export const Timers = styled.ScrollView.attrs(({theme}) => ({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: {flexGrow: 1, gap: theme.space(0.5)},
}))`
  flex-grow: 0;
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

export const Timer = styled(Touchable)`
  ${centered}
  flex-grow: 1;
  min-width: ${target};
  min-height: ${target};
  padding: 0 ${space(1)};
  border-radius: ${radius('md')};
  background-color: ${({$chosen}) => color($chosen ? 'text' : 'card')};
`;

export const Waiting = styled.View`
  ${centered}
  flex-direction: row;
  gap: ${space(2)};
  min-height: ${size(56)};
  padding: 0 ${space(3)};
  border: 1px dashed ${color('outline')};
  border-radius: ${radius('md')};
`;
