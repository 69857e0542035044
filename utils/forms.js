export const showFieldErrors = (setError, refusal) => {
  const fields = Object.entries(refusal.fields ?? {});
  fields.forEach(([name, message], index) =>
    setError(name, {message}, {shouldFocus: index === 0}),
  );
  return fields.length > 0;
};
