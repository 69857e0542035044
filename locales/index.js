// Metro bundles only the files that are named in full.
const PARTS = {
  browse: [require('./en/browse.json'), require('./ar/browse.json')],
  entry: [require('./en/entry.json'), require('./ar/entry.json')],
  fields: [require('./en/fields.json'), require('./ar/fields.json')],
  kit: [require('./en/kit.json'), require('./ar/kit.json')],
  me: [require('./en/me.json'), require('./ar/me.json')],
  operator: [require('./en/operator.json'), require('./ar/operator.json')],
  refusals: [require('./en/refusals.json'), require('./ar/refusals.json')],
  room: [require('./en/room.json'), require('./ar/room.json')],
  selling: [require('./en/selling.json'), require('./ar/selling.json')],
  shell: [require('./en/shell.json'), require('./ar/shell.json')],
  wins: [require('./en/wins.json'), require('./ar/wins.json')],
};

const column = index => ({
  translation: Object.fromEntries(
    Object.entries(PARTS).map(([part, files]) => [part, files[index]]),
  ),
});

export default {en: column(0), ar: column(1)};
