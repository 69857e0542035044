import {METALS, around, linear, polish, shadowUnder} from './studio.js';

const desert =
  sky => `${linear('sky', sky)}${linear('road', ['#4A3B3B', '#17131A'])}
  <rect x="-500" y="-500" width="1000" height="600" fill="url(#sky)"/>
  <circle cx="190" cy="-150" r="130" fill="#FFF3D0" opacity=".5" filter="url(#soft)"/><circle cx="190" cy="-150" r="92" fill="#FFF6DC"/>
  <path d="M-500-50q170-110 380-10t330-20t290 10v300h-1000z" fill="#DE9659"/>
  <path d="M-500 30q240-70 480 0t520-50v300h-1000z" fill="#B86B3C"/>
  <rect x="-500" y="150" width="1000" height="350" fill="url(#road)"/>
  <path d="M-500 380h1000" stroke="#F5E6C866" stroke-width="9" stroke-dasharray="130 90"/>`;

const wheel = (
  x,
  radius,
) => `<g transform="translate(${x} ${240 - radius}) scale(${radius / 70})">
  <path d="M-80 20a82 82 0 1 1 160 0z" fill="#0B0B0E"/><circle r="70" fill="#17181C"/><circle r="58" fill="none" stroke="#2B2D34" stroke-width="3"/>
  <circle r="45" fill="#22252B" stroke="url(#sheen)" stroke-width="8"/>
  ${around(18, '<path d="M-6 0L5-43" stroke="#D5DAE1" stroke-width="2.5"/>')}<circle r="15" fill="url(#sheen)"/></g>`;

const coupe = `
  <path d="M-408 176q-18-60 14-92q50-24 126-34Q-190-44-70-44q90-2 160 74q200 0 290 44q44 26 30 102l-30 18h-760z" fill="url(#paint)"/>
  <path d="M-218 44q60-70 148-70q76-2 128 62z" fill="url(#glass)" stroke="#E8ECF1" stroke-width="5" stroke-linejoin="round"/>
  <path d="M-108-24l-10 66" stroke="#E8ECF1" stroke-width="6"/>
  <path d="M-120 50q-10 80 14 126h176q16-60 0-132" fill="none" stroke="#0006" stroke-width="2.5"/>
  <path d="M-384 92q340-56 740-12" fill="none" stroke="#FFF7" stroke-width="4" stroke-linecap="round"/>
  <path d="M-100 82h34M96 112h52M96 126h46M-150 186h310" stroke="#E8ECF1" stroke-width="6" stroke-linecap="round"/>
  <ellipse cx="392" cy="104" rx="13" ry="22" fill="#FFF8DC" stroke="#D5DAE1" stroke-width="4"/><rect x="-413" y="106" width="16" height="26" rx="6" fill="#F59E0B"/>
  <path d="M-420 166h76M350 166h72" stroke="#E8ECF1" stroke-width="15" stroke-linecap="round"/>
  ${wheel(-244, 68)}${wheel(252, 68)}`;

const offRoader = `
  <rect x="-412" y="-46" width="54" height="150" rx="20" fill="#17181C"/>
  <path d="M-362 140v-262h440l48 112l216 14q26 4 28 30v106z" fill="url(#paint)"/>
  <path d="M-370-116q0-38 38-38h384q34 0 42 38z" fill="#F7F3E8"/>
  <path d="M-320-156v-26h340v26m-226 0v-26m112 0v26" fill="none" stroke="#22252B" stroke-width="7" stroke-linejoin="round"/>
  <path d="M-338-100h116v84h-116zM-204-100h116v84h-116zM-54-100h116l36 84h-152z" fill="url(#glass)" stroke="#17181C" stroke-width="6" stroke-linejoin="round"/>
  <path d="M-72-112v232h150l42-60v-68M-362 6h482M170 26h80m-80 12h80" fill="none" stroke="#0005" stroke-width="3"/>
  <path d="M-56 26h34M-120 148h250M340 130h62M-388 134h50" stroke="#D5DAE1" stroke-width="12" stroke-linecap="round"/>
  <ellipse cx="370" cy="44" rx="11" ry="23" fill="#FFF8DC" stroke="#D5DAE1" stroke-width="4"/>
  ${wheel(-222, 80)}${wheel(236, 80)}`;

export const car = ({sky, paint, isOffRoader}) => `
  ${desert(sky)}${polish(METALS.steel)}${linear('paint', paint)}${linear('glass', ['#16202E', '#48617A', '#E9B98A'], [0.4, 1])}
  <g transform="translate(0 26) scale(.88)">${shadowUnder(238, 430)}${isOffRoader ? offRoader : coupe}</g>`;
