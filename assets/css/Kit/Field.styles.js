import styled, {css} from 'styled-components/native';
import Direction from '../../../components/Kit/Direction';
import {centered, color, covering, radius, size, space} from '../tokens';

const edgeOf = ({$invalid, $focused}) =>
  color($invalid ? 'danger' : $focused ? 'brand' : 'outline');

const well = css`
  border-width: 1px;
  border-color: ${edgeOf};
  border-radius: ${radius('md')};
  background-color: ${color('sunken')};
`;

export const InputBox = styled.View`
  ${well}
  flex-direction: row;
  align-items: center;
  gap: ${space(2)};
  min-height: 48px;
  padding: 0 ${space(3)};
`;

export const SelectBox = styled(InputBox)`
  justify-content: space-between;
`;

export const Entry = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({multiline}) => (multiline ? size(96) : '46px')};
  padding: ${space(2.5)} 0;
  outline-width: 0;
  outline-style: solid;
  color: ${color('text')};
  font-family: ${({theme}) => theme.fonts.regular};
  font-size: ${({theme, $maxScale}) => theme.type('body', $maxScale).fontSize}px;
  text-align: ${({theme, $ltr}) => (theme.isRtl && !$ltr ? 'right' : 'left')};
`;

export const InputRow = styled(Direction)`
  flex-direction: row;
  justify-content: center;
  gap: ${space(2)};
`;

export const DigitBox = styled.View`
  ${well}
  ${centered}
  flex: 1;
  max-width: ${size(52)};
  min-height: ${size(56)};
  border-width: ${({$focused}) => ($focused ? 2 : 1)}px;
`;

// iOS sends no touches to a fully transparent view, and pasting needs them.
export const CodeEntry = styled.TextInput`
  ${covering}
  opacity: 0.02;
  color: transparent;
`;

export const Inert = styled.View`
  pointer-events: none;
`;
