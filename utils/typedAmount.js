/** An amount as a person would type it: 12.5 for "12.500", and '' for none. */
export const typedAmount = decimal => decimal?.replace(/\.?0+$/, '') ?? '';
