/** Calls `react` with the selected value now, and again at each change. */
export const watch = (store, select, react) => {
  let current = select(store.getState());
  const stop = store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous) {
      react(current, previous);
    }
  });
  react(current);
  return stop;
};

export const stopAll = stops => () => stops.forEach(stop => stop());
