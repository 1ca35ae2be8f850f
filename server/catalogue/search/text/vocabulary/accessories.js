/** Nouns for what is sold for use with an appliance. Each string lists the names of one kind. */

/** A category with one of these in its name holds accessories. */
export const ACCESSORY_CATEGORY_NOUNS = [
  'accessory, attachment, add on, optional extra',
  'spare, spare part',
  'consumable, chemical',
];

const SINGLE_NAMES = `adaptor bag base belt blade board bowl bracket brick brush bucket cable carrier cartridge chute clip
  compressor connector controller disc divider door drawer fan filter flue frame fuse gauge glove grate grid guard handle
  hinge holder hook insert jet jug kit knob leg liner lock mat motor mould nozzle pad panel paper part
  pedestal plate plinth pole pot powder probe pump rack rail regulator relay runner scoop scraper screen sensor
  shelf skewer skimmer spatula spit spray spring stand stone strainer strip support switch tablet tank tape
  thermocouple sharpener timer tong tool tray trivet tube valve whisk basket oil pan`;

export const ACCESSORIES = [
  ...SINGLE_NAMES.split(/\s+/),
  'burner, ring',
  'castor, caster, wheel',
  'cleaner, degreaser, detergent, cleaning tablet, cleaning tab, cleaning fluid, cleaning agent, cleaning liquid, liquid',
  'descaler, limescale remover',
  'element, heating element, heater',
  'gasket, seal',
  'hose, pipe',
  'igniter, ignitor',
  'lamp, bulb',
  'lid, cover',
  'peel, paddle, shovel',
  'rinse aid, rinse agent',
  'sanitiser, sanitizer, disinfectant',
  'thermometer, temperature probe, food probe, temperature gauge',
  'splashback, splash guard',
  'tap, faucet',
  'thermostat, stat',
];

export const ACCESSORIES_BY_PARENT = {
  pan: [
    'gn pan, gn tray, gn container, gastro pan, gastro tray, gastro container, gastronorm pan, gastronorm tray, gastronorm container',
    'frying pan, frypan, skillet',
    'saucepan',
  ],
  rack: ['dishwasher rack, dishwasher basket, dishwasher tray'],
  'dishwasher rack': ['glass rack, glasswasher rack, glasswasher basket, glasswasher tray'],
  tray: ['baking tray, baking sheet, sheet pan', 'roasting tray, roasting tin, roasting pan, roasting dish'],
};

/** After an appliance's name, these make an accessory noun a feature of it: "Contact grill ribbed plates". */
export const FEATURE_ADJECTIVES = new Set(
  `and chrome fixed flat glass grooved hinged iron mirror open removable ribbed sliding smooth solid split steel`.split(
    ' ',
  ),
);

/** These also describe how an appliance is built: "Hard chrome plate - gas griddle". */
export const COMPONENT_NOUNS = new Set(
  'belt bowl burner door drawer fan grid lamp pad pan plate pot tank timer tube'.split(' '),
);
