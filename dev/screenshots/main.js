// `npm run screenshots`: every scene in each language and theme, with contact sheets.
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {LOCALES} from '@dallal/rules/catalogue';
import sharp from 'sharp';
import {startApp} from '../../__tests__/support/browser.js';
import {tour} from './tour.js';
import {buildWorld} from './world.js';

const OUT = path.join(import.meta.dirname, '../../screenshots');
const ACROSS = 8;
const PER_SHEET = ACROSS * 2;

const {values: options} = parseArgs({
  options: {
    language: {type: 'string', multiple: true, default: [...LOCALES]},
    theme: {type: 'string', multiple: true, default: ['light', 'dark']},
    size: {type: 'string', default: 'regular'},
    'text-scale': {type: 'string', default: '1'},
    extreme: {type: 'boolean'},
  },
});

const writeContactSheets = async (folder, shots) => {
  const small = await Promise.all(
    shots.map(shot => sharp(shot).resize(390).toBuffer()),
  );
  for (let sheet = 0; sheet * PER_SHEET < small.length; sheet += 1) {
    // The last sheet is filled up from the one before it.
    const pictures = small.slice(0, (sheet + 1) * PER_SHEET).slice(-PER_SHEET);
    await sharp(pictures, {
      join: {across: ACROSS, shim: 16, background: '#64748B'},
    })
      .jpeg({quality: 88})
      .toFile(`${folder}-${sheet + 1}.jpg`);
  }
};

/** The zone in which it is now about eight in the evening. Its sign is the reverse of the offset's. */
const eveningZone = () => {
  const hoursBehind = ((new Date().getUTCHours() + 16) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
};

const shoot = async (language, theme) => {
  const folder = path.join(OUT, `${language}-${theme}`);
  const choices = {
    theme,
    size: options.size,
    textScale: Number(options['text-scale']),
    timeZone: eveningZone(),
    pixelRatio: 2,
  };
  const shots = [];
  await rm(folder, {recursive: true, force: true});
  const app = await startApp();
  try {
    const world = await buildWorld(app, {language, extreme: options.extreme});
    await tour(world, choices, async (name, phone) =>
      shots.push(await phone.screenshot(path.join(folder, `${name}.png`))),
    );
  } finally {
    await app.stop();
  }
  await writeContactSheets(folder, shots);
  console.log(`${shots.length} screenshots in ${folder}`);
};

for (const theme of options.theme) {
  await Promise.all(options.language.map(language => shoot(language, theme)));
}
