import styled from 'styled-components/native';
import Touchable from '../../components/Kit/Touchable';
import {color, radius, size, space, target} from './tokens';

export const SearchPill = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space(2)};
  min-height: ${target};
  padding: 0 ${space(3)};
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

export const Shelf = styled.ScrollView.attrs(({theme}) => ({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: theme.space(2.5),
  },
}))`
  margin: 0 ${space(-4)};
`;

export const ShelfPlace = styled(Touchable)`
  align-items: center;
  gap: ${space(1)};
  min-width: ${size(66)};
  padding: 0 ${space(1.5)};
`;
