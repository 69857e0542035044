import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const RENDERER = fileURLToPath(new URL('render.js', import.meta.url));

/** Each metal from its brightest highlight to its deepest shade. */
export const METALS = {
  steel: ['#FFFFFF', '#D5DAE1', '#8B94A1', '#3F4652'],
  gold: ['#FFF6CF', '#F0C75E', '#B9822A', '#5E3A0C'],
  rose: ['#FFEDE2', '#E9B296', '#B5735A', '#5C3022'],
};

export const repeat = (count, draw) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

/** Draws `shape` at equal turns about the origin. */
export const around = (count, shape) =>
  repeat(
    count,
    index => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`,
  );

const stops = colours =>
  repeat(
    colours.length,
    index =>
      `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`,
  );

export const linear = (id, colours, [x, y] = [0, 1]) =>
  `<linearGradient id="${id}" x2="${x}" y2="${y}">${stops(colours)}</linearGradient>`;

export const radial = (id, colours, [x, y] = [0.38, 0.3]) =>
  `<radialGradient id="${id}" cx="${x}" cy="${y}" r=".75">${stops(colours)}</radialGradient>`;

/** The fills `sheen` and `bevel` for flat metal, and `turned` for a round body. */
export const polish = ([light, base, shade, deep]) =>
  linear('sheen', [light, base, shade, base, light, shade, deep], [1, 1]) +
  linear('bevel', [deep, shade, light, base], [1, 1]) +
  linear(
    'turned',
    [deep, base, light, base, shade, deep, shade, base, deep],
    [1, 0],
  );

export const shadowUnder = (y, width) =>
  `<ellipse cy="${y}" rx="${width}" ry="20" opacity=".6" filter="url(#soft)"/>`;

export const backdrop = (glow, edge) =>
  `${radial('wall', [glow, edge], [0.5, 0.42])}<rect x="-500" y="-500" width="1000" height="1000" fill="url(#wall)"/>`;

/** A drawing on a square of 1000 about the origin, as a JPEG. */
export const photograph = async drawing => {
  const rendering = promisify(execFile)(process.execPath, [RENDERER], {
    encoding: 'buffer',
  });
  rendering.child.stdin
    .end(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-500 -500 1000 1000" width="1000" height="1000">
      <filter id="soft" filterUnits="userSpaceOnUse" x="-500" y="-500" width="1000" height="1000"><feGaussianBlur stdDeviation="16"/></filter>
      <filter id="lifted" x="-30%" y="-30%" width="160%" height="170%"><feDropShadow dx="10" dy="24" stdDeviation="20" flood-opacity=".55"/></filter>
      <filter id="relief" x="-20%" y="-20%" width="140%" height="140%"><feDropShadow dx="2" dy="3" stdDeviation="1.5" flood-opacity=".55"/></filter>
      ${drawing}</svg>`);
  return (await rendering).stdout;
};
