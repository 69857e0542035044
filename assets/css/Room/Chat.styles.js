import styled from 'styled-components/native';
import Input from '../../../components/Kit/Input';
import Touchable from '../../../components/Kit/Touchable';
import {radius, space, target} from '../tokens';
import {Layer, glass, smoke} from './LiveRoom.styles';

export const ChatSpace = styled(Layer)`
  flex: 1;
  justify-content: flex-end;
`;

export const Lines = styled.FlatList`
  flex-grow: 0;
  max-height: ${({$height}) => $height}px;
`;

export const Line = styled(Touchable)`
  align-self: flex-start;
  justify-content: center;
  max-width: 100%;
  min-height: ${target};
  padding: ${space(0.5)} 0;
`;

export const Bubble = styled.View`
  ${glass}
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${space(1.5)};
  padding: ${space(2)} ${space(3)};
`;

export const Unread = styled.View`
  position: absolute;
  bottom: 0;
  align-self: center;
`;

export const Draft = styled(Input).attrs(({theme}) => ({
  placeholderTextColor: theme.colors.muted,
  maxScale: 1.4,
}))`
  padding-start: ${space(4)};
  padding-end: ${space(1)};
  border-radius: ${radius('xl')};
  background-color: ${smoke};
`;

export const Ticket = styled(Bubble)`
  flex-wrap: nowrap;
`;
