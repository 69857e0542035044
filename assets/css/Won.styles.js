import styled from 'styled-components/native';
import Card from '../../components/Kit/Card';
import Photo from '../../components/Kit/Photo';
import Price from '../../components/Kit/Price';
import {color} from './tokens';

export const OfferPanel = styled(Card)`
  border-width: 1.5px;
  border-color: ${color('brand')};
`;

export const Thumbnail = styled(Photo)`
  opacity: ${({$lost}) => ($lost ? 0.5 : 1)};
`;

export const Amount = styled(Price)`
  text-decoration-line: ${({$lost}) => ($lost ? 'line-through' : 'none')};
`;
