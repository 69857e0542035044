import {
  around,
  backdrop,
  linear,
  polish,
  radial,
  repeat,
  shadowUnder,
} from './studio.js';

const star = size =>
  [0, 45]
    .map(
      turn =>
        `<rect x="${-size}" y="${-size}" width="${size * 2}" height="${size * 2}" transform="rotate(${turn})"/>`,
    )
    .join('');

const palm = `<path d="M-9 130q8-90 3-160h12q-3 70 5 160zM-70 134h140"/>
  ${[1, -1].map(side => repeat(5, frond => `<path d="M0 0q50-52 112-6q-56-22-112 6z" transform="translate(0 -36) scale(${side} 1) rotate(${frond * 27 - 62})"/>`))}`;

const rosette = `<g fill="none">${star(122)}${around(16, '<path d="M0-34q24-40 0-80q-24 40 0 80z"/>')}</g><circle r="20"/>`;

export const coin = ({wall, metal, hasPalm}) => `
  ${backdrop(...wall)}${polish(metal)}${radial('field', metal.slice(0, 3), [0.25, 0.15])}
  <circle cx="8" cy="12" r="320" fill="${metal[3]}" filter="url(#lifted)"/>
  <circle r="320" fill="url(#sheen)"/>
  ${around(140, `<path d="M0-320v11" stroke="${metal[3]}" stroke-width="3" opacity=".4"/>`)}
  <circle r="294" fill="url(#field)" stroke="url(#bevel)" stroke-width="9"/>
  <g filter="url(#relief)" fill="${metal[1]}" stroke="${metal[0]}" stroke-width="4" stroke-linejoin="round">
    ${around(72, '<circle cy="-274" r="3.5"/>')}
    ${around(hasPalm ? 30 : 16, hasPalm ? '<path d="M-18-222q14-28 40-22q-12 24-40 22q28-2 38 20q-26 6-38-20z" stroke-width="2"/>' : `<g transform="translate(0 -223)">${star(16)}</g><circle cx="44" cy="-219" r="3"/>`)}
    <circle r="188" fill="none"/><circle r="175" fill="none"/>
    ${hasPalm ? palm : rosette}
  </g>`;

const engraving = (
  y,
  half,
  deep,
) => `<g fill="none" stroke="${deep}" stroke-width="2.5" opacity=".7">
  <path d="M${-half} ${y}q${half} 16 ${half * 2} 0M${-half} ${y + 9}q${half} 16 ${half * 2} 0"/></g>`;

const cup = x => `<g transform="translate(${x} 372)">${shadowUnder(0, 44)}
  <path d="M-52-78q4 58 30 78h44q26-20 30-78z" fill="url(#china)"/>
  <path d="M-48-54q48 16 96 0" fill="none" stroke="#B91C1C" stroke-width="7" stroke-dasharray="7 5"/>
  <ellipse cy="-78" rx="52" ry="11" fill="#B7813A" stroke="#FFF8E7" stroke-width="5"/></g>`;

export const dallah = ({wall, metal}) => `
  ${backdrop(...wall)}${polish(metal)}${linear('china', ['#CFC8B8', '#FFFFFF', '#F1EBDD', '#9C9482'], [1, 0])}${linear('table', ['#0005', '#000B'])}
  <g fill="none" stroke="#FFFFFF0E" stroke-width="3">${repeat(42, n => `<g transform="translate(${(n % 7) * 170 - 510} ${Math.floor(n / 7) * 170 - 680})">${star(60)}</g>`)}</g>
  <rect x="-500" y="255" width="1000" height="245" fill="url(#table)"/>${shadowUnder(322, 200)}
  <path d="M78-128q120-50 142 14q14 60-52 170q-36 66-30 118" fill="none" stroke="url(#sheen)" stroke-width="22" stroke-linecap="round"/>
  <path d="M-66 40q-112-10-116-130q-2-76-40-84q-40-4-78 40q18-94 92-92q66 6 84 76q12 36 52 34z" fill="url(#sheen)" stroke="${metal[3]}" stroke-width="2"/>
  <g fill="url(#turned)">
    <path d="M-92-140C-70-70-44-10-70 50C-100 120-172 170-168 250q2 36 18 52h300q16-16 18-52C172 170 100 120 70 50C44-10 70-70 92-140z"/>
    <path d="M-160 296h320l8 20q-168 30-336 0z"/>
    <path d="M-88-150C-88-210-26-212-16-262h32C26-212 88-210 88-150z"/>
    <rect x="-100" y="-156" width="200" height="20" rx="10"/><rect x="-68" y="-2" width="136" height="18" rx="9"/>
    <ellipse cy="-268" rx="30" ry="11"/><circle cy="-294" r="19"/><path d="M0-400q8 46 18 64q0 22-18 26q-18-4-18-26q10-18 18-64z"/>
  </g>
  ${[
    [-108, 78],
    [96, 98],
    [256, 165],
  ].map(([y, half]) => engraving(y, half, metal[3]))}
  <g fill="none" stroke="${metal[3]}" stroke-width="2.5" opacity=".7">
    ${[
      [-104, 20],
      [0, 38],
      [104, 20],
    ].map(
      ([x, size]) =>
        `<g transform="translate(${x} 190)">${star(size)}${star(size / 2)}</g>`,
    )}</g>
  ${cup(-250)}${cup(262)}`;

const bead = (
  x,
  y,
  radius,
) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#bead)"/>
  <ellipse cx="${x - radius / 3}" cy="${y - radius / 2.4}" rx="${radius / 4}" ry="${radius / 7}" fill="#FFFC"/>`;

export const prayerBeads = ({wall, metal, stone}) => `
  ${backdrop(...wall)}${polish(metal)}${radial('bead', stone, [0.58, 0.66])}
  <g transform="translate(-26 -84) rotate(-24)" filter="url(#lifted)">
    ${repeat(33, n => bead(Math.sin((n * Math.PI) / 16.5) * 262, Math.cos((n * Math.PI) / 16.5) * 250, 25))}
    ${[-46, 0, 46].map(x => `<path d="M0 376q${x} 30 ${x} 96" fill="none" stroke="${metal[1]}" stroke-width="6" stroke-dasharray="1 8" stroke-linecap="round"/>${bead(x, 482, 16)}`)}
    <path d="M-11 272q-20 46 0 94h22q20-48 0-94z" fill="url(#bead)"/>
    <rect x="-17" y="362" width="34" height="20" rx="8" fill="url(#turned)"/>
  </g>`;
