/** Words that qualify a kind of product without naming one. Each string lists the wordings of one meaning. */

export const MODIFIERS = [
  'gas',
  'electric, electrical',
  'dual fuel',
  'countertop, tabletop, benchtop, bench model',
  'undercounter, underbench, under worktop, below counter',
  'freestanding, floor standing, floor mounted, floor model',
  'upright, tall, larder',
  'wall mounted, wall mount, wall hung',
  'drop in, built in',
  'mobile, portable',
  'compact, small, mini',
  'large, big',
  'slimline, narrow, slim',
  'heavy duty',
  'medium duty',
  'light duty',
  'stainless steel, stainless',
  'automatic, auto',
  'autofill, automatic fill, mains fed, mains fill, plumbed, plumbed in',
  'plug in, plug',
  'pass through, pass thru',
  'front loading, front loader, front load',
  'manual fill, hand fill',
  'cabinet base',
  'leg stand',
  'digital display',
  ...'black white red silver grey copper medium manual digital programmable capacity model wide deep'.split(
    ' ',
  ),
];

export const MODIFIERS_BY_PARENT = {
  gas: [
    'lpg, propane, lpg gas, propane gas, bottled gas, calor gas, lp gas',
    'natural gas, nat gas, mains gas',
  ],
};

/** Unlike a modifier, each of these is specific enough to match products alone. */
export const OTHER_SYNONYMS = [
  'gn, gastronorm, gastro',
  'hot dog',
  'candy floss, cotton candy',
  'heated, hot, warming',
  'bakery, baking, bake',
  'chip, french fry',
  'potato, spud',
  'popcorn',
  'doughnut, donut',
  'doner, donner, shawarma',
  'conveyor, conveyer, conveyor belt, rotary',
  'solid top, target top, bullseye',
  'wood fired, wood burning',
  'wet well, wet heat, wet',
  'dry well, dry heat, dry',
  'vegetable, veg',
  'preparation, prep',
  'burger, hamburger',
  'ice cream, gelato',
  'ribbed, grooved, ridged',
  'lava rock, lava stone',
  'pre rinse, pre wash',
];

/** Makers' names that contain a noun. A title may have one although the product has no brand. */
export const BRAND_NAMES = ['blue seal', 'lincat seal', 'roller grill'];

/** The word before one of these names the kind: "coffee machine". */
export const GENERIC_NOUNS = ['machine, maker', 'unit', 'equipment', 'appliance'];

/** True of everything in the shop. */
export const NOISE_WORDS = new Set(
  'best buy catering cheap commercial industrial new professional replacement restaurant uk'.split(' '),
);

/** What follows one of these is something else than the product: "Basket for fryer", "Oven with stand". */
export const CONNECTORS = new Set(['for', 'fit', 'suit', 'with', 'without', 'on', 'inc', 'including']);

export const STOP_WORDS = new Set(['an', 'and', 'in', 'my', 'of', 'or', 'the', 'to', 'x', ...CONNECTORS]);

const NUMBER_WORDS = {
  1: 'one single',
  2: 'two double twin',
  3: 'three triple',
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten',
  12: 'twelve',
  20: 'twenty',
};

const UNIT_WORDS = {
  l: 'litre liter ltr lt',
  w: 'watt',
  kw: 'kilowatt',
  kg: 'kilo kilogram',
  a: 'amp',
  v: 'volt',
  ph: 'phase',
  mm: 'millimetre',
  cm: 'centimetre',
  m: 'metre meter mtr',
  inch: '"',
  ft: 'foot feet',
};

const invertWordLists = (wordLists) =>
  new Map(
    Object.entries(wordLists).flatMap(([symbol, words]) =>
      [symbol, ...words.split(' ')].map((word) => [word, symbol]),
    ),
  );

/** Maps "six" to "6". */
export const NUMBERS_BY_WORD = invertWordLists(NUMBER_WORDS);

/** Maps "litre" to "l". */
export const UNITS_BY_WORD = invertWordLists(UNIT_WORDS);

/** Maps a thing that appliances are counted by to its usual name: a "4 ring" cooker is a "4 burner" one. */
export const COUNTED_NOUNS_BY_WORD = invertWordLists({
  burner: 'ring zone hob',
  door: 'section',
  grid: 'tray',
  slot: 'slice',
  tank: 'pan well',
});
