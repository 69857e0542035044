import {Animated} from 'react-native';
import styled, {css} from 'styled-components/native';
import {color, column, covering, radius, raised, space} from '../tokens';

export const Scrim = styled.Pressable`
  ${covering}
  background-color: ${color('scrim')};
`;

export const Dock = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: ${({theme}) => (theme.isBroad ? 'center' : 'flex-end')};
  padding-top: ${({theme, $top}) => $top + theme.space(8)}px;
`;

const docked = css`
  padding-bottom: ${({$bottom}) => $bottom}px;
  border-top-left-radius: ${radius('xl')};
  border-top-right-radius: ${radius('xl')};
`;

const floating = css`
  align-self: center;
  width: 560px;
  max-height: 90%;
  border-radius: ${radius('xl')};
  overflow: hidden;
`;

export const Surface = styled(Animated.View)`
  ${({theme}) => (theme.isBroad ? floating : docked)}
  flex-grow: ${({$tall}) => ($tall ? 1 : 0)};
  flex-shrink: 1;
  background-color: ${color('card')};
`;

export const Head = styled.View`
  flex-direction: row;
  align-items: center;
  padding-top: ${space(3)};
  padding-start: ${space(4)};
  padding-end: ${space(2)};
`;

export const Content = styled.ScrollView.attrs(({theme, $flush}) => ({
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
  contentContainerStyle: {
    gap: theme.space($flush ? 0 : 3),
    paddingHorizontal: theme.space($flush ? 0 : 4),
    paddingTop: theme.space(1),
    paddingBottom: theme.space(4),
  },
}))`
  flex-grow: 0;
`;

export const Choices = styled.FlatList.attrs({
  keyboardShouldPersistTaps: 'handled',
  initialNumToRender: 20,
})`
  flex: 1;
`;

export const Foot = styled.View`
  gap: ${space(2)};
  padding: ${space(1)} ${space(4)} ${space(4)};
`;

// Under the top bar, and far from the bid buttons and the keyboard.
export const ToastDock = styled(Animated.View)`
  position: absolute;
  top: ${({theme, $top}) => $top + theme.barHeight + theme.space(3)}px;
  right: ${space(3)};
  left: ${space(3)};
  align-items: center;
  pointer-events: none;
`;

export const ToastCard = styled.View`
  ${column}
  ${raised}
  shadow-opacity: 0.25;
  flex-direction: row;
  align-items: center;
  gap: ${space(2.5)};
  padding: ${space(3)} ${space(4)};
  border-radius: ${radius('md')};
  border-width: 1px;
  border-color: ${color('border')};
  background-color: ${color('card')};
`;
