import styled from 'styled-components/native';
import PhotoPager from '../../../components/Kit/PhotoPager';
import Touchable from '../../../components/Kit/Touchable';
import {color, radius, space} from '../tokens';

export const Outlined = styled.View`
  border-width: 1px;
  border-color: ${color('border')};
  border-radius: ${radius('lg')};
  background-color: ${color('card')};
`;

export const LotFrame = styled(Outlined)`
  flex-direction: row;
  align-items: center;
  padding-end: ${space(1)};
`;

export const LotBody = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  padding: ${space(2.5)};
`;

export const Gallery = styled(PhotoPager).attrs({ratio: 1.55})`
  border-radius: ${radius('lg')};
`;

export const Figure = styled.View`
  flex-grow: 1;
  min-width: 30%;
  max-width: 100%;
  justify-content: center;
  padding: ${space(2.5)} ${space(2)};
  border-radius: ${radius('md')};
  background-color: ${color('sunken')};
`;
