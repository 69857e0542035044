import {css} from 'styled-components/native';

export const color =
  name =>
  ({theme}) =>
    theme.colors[name];
export const space =
  steps =>
  ({theme}) =>
    `${theme.space(steps)}px`;
export const size =
  points =>
  ({theme}) =>
    `${theme.size(points)}px`;
export const radius =
  name =>
  ({theme}) =>
    `${theme.radius[name]}px`;
export const target = ({theme}) => `${theme.target}px`;

export const raised = css`
  shadow-color: ${color('stage')};
  shadow-offset: 0px 2px;
  shadow-opacity: 0.06;
  shadow-radius: 8px;
  elevation: 2;
`;

export const centered = css`
  align-items: center;
  justify-content: center;
`;

export const covering = css`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

export const column = css`
  width: 100%;
  max-width: ${({theme, $wide}) => ($wide ? '100%' : `${theme.maxWidth}px`)};
  align-self: center;
`;
