/** How the catering trade words the same thing in different ways. */

const NUMBER_WORDS = {
  1: ['one', 'single'],
  2: ['two', 'double', 'twin'],
  3: ['three', 'triple'],
  4: ['four'],
  5: ['five'],
  6: ['six'],
  7: ['seven'],
  8: ['eight'],
  9: ['nine'],
  10: ['ten'],
  12: ['twelve'],
  20: ['twenty'],
};

const UNIT_WORDS = {
  l: ['litre', 'litres', 'liter', 'liters', 'ltr', 'ltrs'],
  w: ['watt', 'watts'],
  kg: ['kilo', 'kilos'],
};

/** Maps a number or a unit that is spelled out to its symbol: "six" to "6", "litres" to "l". */
export const SYMBOLS_BY_WORD = new Map(
  Object.entries({ ...NUMBER_WORDS, ...UNIT_WORDS }).flatMap(([symbol, words]) =>
    words.map((word) => [word, symbol]),
  ),
);

export const STOP_WORDS = new Set(['an', 'and', 'for', 'my', 'of', 'the', 'to', 'with']);

/** The `searchSynonyms` setting adds to these groups. */
export const TRADE_SYNONYMS = [
  ['fridge', 'refrigerator', 'chiller'],
  ['refrigerated counter', 'counter fridge'],
  ['upright', 'tall'],
  ['bottle cooler', 'bar fridge', 'drinks fridge', 'beer fridge'],
  ['prep counter', 'saladette'],
  ['ice maker', 'ice machine', 'icemaker'],
  ['undercounter', 'under counter'],
  ['countertop', 'counter top', 'tabletop', 'benchtop'],
  ['freestanding', 'free standing', 'floor standing'],
  ['range', 'cooker', 'stove'],
  ['hob', 'boiling top', 'boiling ring'],
  ['burner', 'ring'],
  ['combi', 'combination', 'steam oven'],
  ['griddle', 'plancha', 'flat top'],
  ['chargrill', 'char grill', 'charbroiler', 'bbq'],
  ['panini grill', 'contact grill', 'sandwich press', 'toastie'],
  ['urn', 'water boiler'],
  ['dishwasher', 'dish washer', 'warewasher'],
  ['glasswasher', 'glass washer'],
  ['stick blender', 'hand blender', 'immersion blender'],
  ['vacuum packer', 'vacuum sealer'],
  ['hood', 'canopy', 'extractor'],
  ['table', 'bench', 'workbench'],
  ['sink', 'basin'],
  ['shelving', 'racking', 'shelf', 'shelves'],
  ['trolley', 'cart'],
  ['gn', 'gastronorm'],
  ['gn pan', 'gastro tray'],
  ['lpg', 'propane'],
  ['gasket', 'seal'],
  ['castor', 'caster', 'wheel'],
  ['lamp', 'bulb'],
  ['element', 'heater'],
];
