import styled from 'styled-components/native';
import {color, column, space} from '../tokens';

export const Page = styled.View`
  flex: 1;
  background-color: ${color('page')};
`;

export const Bar = styled.View`
  padding-top: ${({$top}) => $top}px;
  background-color: ${color('bar')};
`;

export const BarRow = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${({theme}) => theme.barHeight}px;
  padding: ${space(1)} ${space(2)};
`;

export const BarMiddle = styled.View`
  flex: 1;
  padding: 0 ${space(2)};
`;

export const Body = styled.View`
  ${column}
  flex: 1;
`;

export const StatusGap = styled.View`
  height: ${({$top}) => $top}px;
`;

export const Scroller = styled.ScrollView.attrs(({theme, $bottom}) => ({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    gap: theme.space(3),
    padding: theme.space(4),
    paddingBottom: theme.space(4) + $bottom,
  },
}))`
  flex: 1;
`;

export const Footer = styled.View`
  padding-bottom: ${({$bottom}) => $bottom}px;
  border-top-width: 1px;
  border-top-color: ${color('border')};
  background-color: ${color('card')};
`;

export const FooterColumn = styled.View`
  ${column}
  gap: ${space(2)};
  padding: ${space(3)} ${space(4)};
`;
