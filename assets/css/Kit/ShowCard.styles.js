import styled from 'styled-components/native';
import Card from '../../../components/Kit/Card';
import Photo from '../../../components/Kit/Photo';
import {radius, space} from '../tokens';

export const Frame = styled(Card)`
  flex-grow: 1;
`;

export const Poster = styled(Photo)`
  width: 100%;
  aspect-ratio: ${({theme}) => (theme.columns === 1 ? 1.6 : 1)};
  border-top-left-radius: ${radius('lg')};
  border-top-right-radius: ${radius('lg')};
`;

export const Corners = styled.View`
  position: absolute;
  top: ${space(2)};
  right: ${space(2)};
  left: ${space(2)};
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: ${space(1)};
`;

export const Caption = styled.View`
  flex-grow: 1;
  justify-content: space-between;
  gap: ${space(1.5)};
  padding: ${space(2.5)} ${space(3)} ${space(3)};
`;
