import styled from 'styled-components/native';
import {centered, color, size, space} from '../tokens';

export const Bone = styled.View`
  background-color: ${color('border')};
`;

export const Message = styled.View`
  ${centered}
  flex-grow: 1;
  align-self: center;
  width: 100%;
  max-width: ${({theme}) => size(290 * theme.textScale)};
  gap: ${space(4)};
  padding: ${space(6)} ${space(4)};
`;

export const GridCell = styled.View`
  width: ${({theme}) => 100 / theme.columns}%;
  padding: 0 ${space(1.5)};
`;

export const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: ${space(3)};
  margin: 0 ${space(-1.5)};
`;

export const gridRow = theme => ({marginHorizontal: theme.space(-1.5)});

export const listContent = (theme, bottom) => ({
  flexGrow: 1,
  padding: theme.space(4),
  paddingBottom: theme.space(4) + bottom,
});

export const snugList = (theme, height) => ({
  style: {flex: -1, height},
  contentContainerStyle: {padding: theme.space(4)},
});

export const ListGap = styled.View`
  height: ${space(3)};
`;

export const ListHead = styled.View`
  gap: ${space(3)};
  margin-bottom: ${space(3)};
`;

export const lotSpacing = theme => ({marginBottom: theme.space(2)});
