import {car} from './car.js';
import {coin, dallah, prayerBeads} from './heritage.js';
import {METALS, photograph} from './studio.js';
import {watch} from './watch.js';

const {steel, gold, rose} = METALS;
const WALLS = {
  navy: ['#2F5590', '#0A1226'],
  emerald: ['#1C7A62', '#04201B'],
  wine: ['#92283F', '#24060F'],
  sand: ['#F3E3C8', '#B08D62'],
  slate: ['#5B6675', '#14181F'],
  teal: ['#1B7385', '#06202A'],
};

const DRAWINGS = {
  diver: watch({
    wall: WALLS.navy,
    metal: steel,
    dial: ['#2F6FE0', '#081A45'],
    ink: '#FFFFFF',
    bezel: '#12307A',
  }),
  greenDial: watch({
    wall: WALLS.emerald,
    metal: gold,
    dial: ['#1E9468', '#04281B'],
    ink: '#FFF6CF',
  }),
  chronograph: watch({
    wall: WALLS.slate,
    metal: steel,
    dial: ['#FFFFFF', '#D9D5C9'],
    ink: '#17181C',
    bezel: '#17181C',
    counters: '#17181C',
  }),
  dressWatch: watch({
    wall: WALLS.sand,
    metal: rose,
    dial: ['#FFFBF0', '#E4D3B4'],
    ink: '#5C3022',
    leather: '#6B3418',
  }),
  blackDial: watch({
    wall: WALLS.wine,
    metal: gold,
    dial: ['#3A3B42', '#060608'],
    ink: '#F0C75E',
    leather: '#1B1A1D',
  }),
  dinar: coin({wall: WALLS.wine, metal: gold}),
  riyal: coin({wall: WALLS.navy, metal: steel, hasPalm: true}),
  baiza: coin({wall: WALLS.emerald, metal: rose, hasPalm: true}),
  brassDallah: dallah({wall: WALLS.teal, metal: gold}),
  silverDallah: dallah({wall: WALLS.wine, metal: steel}),
  amberBeads: prayerBeads({
    wall: WALLS.slate,
    metal: steel,
    stone: ['#FFE08A', '#F59E0B', '#8A3A06'],
  }),
  turquoiseBeads: prayerBeads({
    wall: WALLS.sand,
    metal: gold,
    stone: ['#9BF0E6', '#14A8A6', '#0A4F5C'],
  }),
  coupe: car({
    sky: ['#2B2A66', '#B5527A', '#FFC27A'],
    paint: ['#FF7A6B', '#D61F26', '#A3121B', '#4D070D'],
  }),
  offRoader: car({
    sky: ['#1F6FB5', '#8CC7E8', '#FFE6B8'],
    paint: ['#7CC4C0', '#3E9396', '#1C5259'],
    isOffRoader: true,
  }),
};

export const PICTURE_NAMES = Object.keys(DRAWINGS);

const taken = new Map();

/** One of the drawings, as JPEG bytes. */
export const picture = name => {
  if (!taken.has(name)) {
    taken.set(name, photograph(DRAWINGS[name]));
  }
  return taken.get(name);
};
