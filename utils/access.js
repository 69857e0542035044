export const requireLabel = label => {
  if (!label) {
    throw new Error('A button needs a label for screen readers.');
  }
  return label;
};
