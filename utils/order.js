/** A copy of the list with the entry at `from` moved to `to`. */
export const moved = (list, from, to) => {
  const rest = list.filter((entry, index) => index !== from);
  return [...rest.slice(0, to), list[from], ...rest.slice(to)];
};
