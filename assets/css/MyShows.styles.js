import styled from 'styled-components/native';
import SectionTitle from '../../components/Kit/SectionTitle';
import {centered, color, radius, space, target} from './tokens';

export const GroupTitle = styled(SectionTitle)`
  margin-top: ${({$first}) => space($first ? 0 : 2)};
  margin-bottom: ${space(2)};
`;

export const Line = styled.View`
  flex-direction: row;
  align-items: center;
  padding-end: ${space(1)};
`;

export const Summary = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  padding-top: ${space(3)};
  padding-bottom: ${space(3)};
  padding-start: ${space(3)};
`;

export const Spinner = styled.ActivityIndicator`
  width: ${target};
`;

export const LotNumber = styled.View`
  ${centered}
  position: absolute;
  top: ${space(1)};
  start: ${space(1)};
  min-width: ${space(5.5)};
  padding: 0 ${space(1)};
  border-radius: ${radius('sm')};
  background-color: ${color('glass')};
`;
