import styled from 'styled-components/native';
import Button from '../../components/Kit/Button';
import Card from '../../components/Kit/Card';
import Photo from '../../components/Kit/Photo';
import Price from '../../components/Kit/Price';
import Touchable from '../../components/Kit/Touchable';
import {color, space} from './tokens';

// Two of these share a row evenly, and stack once large text needs the width.
export const EvenButton = styled(Button)`
  flex-grow: 1;
  flex-basis: ${({theme}) => Math.min(theme.textScale, 1.6) * 110}px;
`;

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

export const SellerLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  min-height: ${({theme}) => theme.target}px;
`;
