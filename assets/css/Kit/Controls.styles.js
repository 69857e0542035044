import styled, {css} from 'styled-components/native';
import Text from '../../../components/Kit/Text';
import Touchable from '../../../components/Kit/Touchable';
import {centered, color, radius, space, target} from '../tokens';

const thumbSized = css`
  ${centered}
  min-width: ${target};
  min-height: ${target};
`;

export const Label = styled(Text)`
  flex-shrink: 1;
`;

export const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  min-height: ${target};
`;

export const ButtonFrame = styled(Touchable)`
  ${thumbSized}
  flex-direction: row;
  max-width: 100%;
  gap: ${({$small}) => space($small ? 1.5 : 2)};
  padding: ${({$small}) => space($small ? 1 : 3)}
    ${({$small}) => space($small ? 3 : 4)};
  border-radius: ${radius('md')};
  border-width: 1px;
  border-color: ${({$edge}) => $edge};
  background-color: ${({$fill}) => $fill};
`;

export const Disc = styled(Touchable)`
  ${thumbSized}
  border-radius: ${radius('pill')};
  background-color: ${({$fill}) => $fill};
`;

export const ChipFrame = styled(Touchable)`
  ${thumbSized}
  flex-direction: row;
  ${({$filling}) => $filling && 'flex-grow: 1; min-width: 26%;'}
  max-width: 100%;
  gap: ${({$filling}) => space($filling ? 1 : 1.5)};
  padding: ${space(1)} ${({$filling}) => space($filling ? 2 : 3.5)};
  border-radius: ${radius('xl')};
  border-width: 1px;
  border-color: ${({$selected}) => color($selected ? 'brand' : 'outline')};
  background-color: ${({$selected}) => color($selected ? 'brand' : 'sunken')};
`;

export const SegmentBar = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {flexGrow: 1},
})`
  flex-grow: 0;
  flex-shrink: 0;
  border-bottom-width: 1px;
  border-bottom-color: ${color('border')};
  background-color: ${color('card')};
`;

export const Segment = styled(Touchable)`
  ${centered}
  flex-grow: 1;
  min-height: ${({theme}) => Math.max(48, theme.size(46))}px;
  padding: ${space(1)} ${space(3)};
`;

export const SegmentMark = styled.View`
  position: absolute;
  right: ${space(4)};
  bottom: 0;
  left: ${space(4)};
  height: 3px;
  border-top-left-radius: 3px;
  border-top-right-radius: 3px;
  background-color: ${color('brand')};
`;
