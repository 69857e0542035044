import {around, backdrop, linear, polish, radial, repeat} from './studio.js';

const bracelet = repeat(
  20,
  row => `<g transform="translate(0 ${row * 54 - 540})" stroke="#0007" stroke-width="2">
    <rect x="-118" width="236" height="52" rx="9" fill="url(#link)"/>
    <rect x="-48" y="-26" width="96" height="52" rx="9" fill="url(#sheen)"/></g>`,
);

const strap =
  leather => `${linear('hide', ['#000A', '#0000', '#FFF2', '#0000', '#000A'], [1, 0])}
  <path d="M-104-520h208l14 320v400l-14 320h-208l-14-320v-400z" fill="${leather}"/>
  <path d="M-104-520h208l14 320v400l-14 320h-208l-14-320v-400z" fill="url(#hide)"/>
  ${around(2, '<path d="M88-520l14 320v400l-14 320" fill="none" stroke="#F5E6C8AA" stroke-width="3" stroke-dasharray="13 8"/>')}`;

const divingBezel =
  colour => `<circle r="204" fill="none" stroke="${colour}" stroke-width="44"/>
  ${around(60, '<path d="M0-194v8" stroke="#FFFB" stroke-width="2"/>')}
  ${around(12, '<path d="M0-217v28" stroke="#F1F5F9" stroke-width="7"/>')}
  <path d="M-19-221h38l-19 35z" fill="#F1F5F9"/>`;

const counter = (x, y, turn, face, ink) => `<g transform="translate(${x} ${y})">
  <circle r="42" fill="${face}" stroke="url(#bevel)" stroke-width="3"/>
  ${around(12, `<path d="M0-37v8" stroke="${ink}" stroke-width="2"/>`)}
  <path d="M0 8v-41" transform="rotate(${turn})" stroke="${ink}" stroke-width="3"/><circle r="5" fill="${ink}"/></g>`;

const hand = (
  turn,
  length,
  [light, , shade],
) => `<g transform="rotate(${turn})">
  <path d="M0 26l-11-34L0-${length}z" fill="${light}"/><path d="M0 26l11-34L0-${length}z" fill="${shade}"/></g>`;

export const watch = ({wall, metal, dial, ink, bezel, leather, counters}) => `
  ${backdrop(...wall)}${polish(metal)}${linear('link', metal)}${radial('dial', dial)}
  <g transform="rotate(14) scale(1.08)"><g filter="url(#lifted)">
    ${leather ? strap(leather) : bracelet}
    ${around(2, '<path d="M-205-110q50-80 58-180h28v580h-28q-8-100-58-180z" fill="url(#sheen)"/>')}
    ${(counters ? [-28, 0, 28] : [0]).map(turn => `<rect x="225" y="-22" width="42" height="44" rx="9" fill="url(#link)" transform="rotate(${turn})"/>`)}
    <circle r="236" fill="url(#sheen)"/></g>
    <circle r="218" fill="url(#bevel)"/><circle r="206" fill="url(#sheen)"/>
    ${bezel ? divingBezel(bezel) : ''}
    <g transform="scale(${bezel ? 1 : 1.1})">
      <circle r="179" fill="url(#dial)" stroke="url(#bevel)" stroke-width="7"/>
      ${around(180, '<path d="M0 0v-175" stroke="#FFFFFF0D"/>')}
      ${around(60, `<path d="M0-173v9" stroke="${ink}" stroke-width="1.5"/>`)}
      <g filter="url(#relief)">${around(12, `<rect x="-5.5" y="-158" width="11" height="32" rx="2" fill="${metal[0]}" stroke="${metal[2]}" stroke-width="2.5"/>`)}</g>
      ${counters ? counter(-74, 0, 50, counters, dial[0]) + counter(74, 0, 200, counters, dial[0]) + counter(0, 74, 310, counters, dial[0]) : `<path d="M-34 70h68m-56 13h44" stroke="${ink}" stroke-width="3" opacity=".55"/>`}
      <path d="M0-104l10 14-10 14-10-14zM-32-66h64v4h-64z" fill="${ink}"/>
      <g filter="url(#relief)">${hand(-56, 108, metal)}${hand(58, 160, metal)}
        <path d="M0 40v-206" transform="rotate(205)" stroke="#E5484D" stroke-width="3"/><circle r="9" fill="url(#sheen)"/></g>
      <path d="M-172 30A175 175 0 0 1 110-136Q-70-110-172 30z" fill="#FFFFFF14"/>
    </g></g>`;
