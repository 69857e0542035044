import styled from 'styled-components/native';
import SectionTitle from '../../components/Kit/SectionTitle';
import {space, target} from './tokens';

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
