export const SIZES = {
  small: {width: 320, height: 568},
  regular: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};
