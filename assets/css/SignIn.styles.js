import styled from 'styled-components/native';
import Button from '../../components/Kit/Button';
import Text from '../../components/Kit/Text';
import {centered, size, space} from './tokens';

export const Column = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: 480px;
  align-self: center;
  gap: ${space(3)};
`;

export const Brand = styled.View`
  ${centered}
  flex-grow: 1;
  gap: ${space(1)};
`;

export const Logo = styled.Image`
  width: ${size(80)};
  height: ${size(80)};
`;

export const Form = styled.View`
  flex-grow: 1;
  gap: ${space(3)};
`;

// Its word lines up with the card's edge, whether it wraps or not.
export const ChangeButton = styled(Button)`
  margin: 0 ${space(-3)};
`;

export const Address = styled(Text)`
  max-width: 100%;
`;
