import {foldText} from '@dallal/rules/text';

/** The item whose number was typed, then those whose titles hold every typed word. */
export const findItems = (items, typed) => {
  const sought = foldText(typed);
  if (sought === '') {
    return items;
  }
  const words = sought.split(' ');
  const numbered = items.filter(({position}) => String(position) === sought);
  const titled = items.filter(({title}) => {
    const folded = foldText(title);
    return words.every(word => folded.includes(word));
  });
  return [...new Set([...numbered, ...titled])];
};
