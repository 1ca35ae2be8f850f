import { drawCountertopUnit, drawRange, drawSuite } from '../illustrations/ranges.js';
import { createSiteOptions, createSupplyOption, rangeBase } from '../options/commonOptions.js';
import { electricSuiteOptions } from '../options/electricSuiteOptions.js';
import { countertopGasOptions, floorGasOptions, gasRangeOptions } from '../options/gasOptions.js';
import { modularSuiteOptions } from '../options/modularSuiteOptions.js';
import { gasFittings } from './consumables.js';

const burnerModule = { w: 800, top: 'burners', hasWindow: true };
const inductionModule = { w: 800, top: 'induction', hasWindow: true };
const solidTopModule = { w: 800, top: 'solid' };
const griddleModule = { w: 800, top: 'griddle', doorCount: 2, knobCount: 2 };
const fryerModule = { w: 400, top: 'tanks', knobCount: 1 };

const suites = [
  {
    sku: 'ASH-S900',
    title: 'Ashvarn Series 900 modular cooking suite',
    priceExVatPence: 845_000,
    sizeMm: [0, 900, 900],
    weightKg: 420,
    powerType: 'dualFuel',
    configurable: true,
    options: modularSuiteOptions,
    illustration: { draw: drawSuite, modules: [burnerModule, griddleModule, fryerModule], hasPotRack: true },
    description:
      'Build a heavy-duty cookline around your menu. Choose a range and a grill, then add frying, pasta and holding modules, all joined under one 3 mm worktop with no dirt traps. The starting price covers a four-burner range and a gas griddle. Each suite is assembled and test-fired before it leaves the factory.',
  },
  {
    sku: 'VOL-S700',
    title: 'Voltessa Linea 700 all-electric induction suite',
    priceExVatPence: 815_000,
    sizeMm: [0, 700, 900],
    weightKg: 260,
    powerType: 'electric',
    configurable: true,
    options: electricSuiteOptions,
    illustration: {
      draw: drawSuite,
      modules: [inductionModule, griddleModule],
      color: '#27406E',
      knobColor: '#C9A046',
    },
    description:
      'An enamelled suite for open kitchens and buildings without gas. At 700 mm deep it fits a galley, and induction keeps the room cool enough for guests to sit at the pass. The starting price covers a two-zone hob and a chrome plancha.',
  },
  {
    sku: 'ASH-BESPOKE',
    title: 'Ashvarn Atelier bespoke one-piece island suite',
    priceExVatPence: null,
    weightKg: 1100,
    powerType: 'dualFuel',
    leadTimeDays: 84,
    illustration: {
      draw: drawSuite,
      modules: [burnerModule, solidTopModule, inductionModule],
      d: 1100,
      base: 'plinth',
      color: '#7E2233',
      knobColor: '#C9A046',
      hasPotRack: true,
    },
    description:
      'Designed with your head chef and welded on site into a single seamless top. Any mix of gas and induction, in any enamel colour, with brass or chrome trim. Ask for a quote and we will arrange a survey and drawings.',
  },
];

const gasRanges = [
  {
    sku: 'ASH-R6G',
    title: 'Ashvarn six-burner gas range',
    priceExVatPence: 288_000,
    sizeMm: [900, 800, 920],
    weightKg: 128,
    gasKw: 42,
    stock: 40,
    ...gasRangeOptions,
    illustration: { draw: drawRange, top: 'burners', doorCount: 2, knobCount: 7 },
    description:
      'The range that most restaurant kitchens are built around. Six 5.8 kW brass burners turn down to a true simmer, over a 2/1 GN oven with side-hinged doors that keep the aisle clear. Every burner has a flame failure device, and the cast iron pan supports fit in a dishwasher. It must be connected by a Gas Safe registered engineer.',
  },
  {
    sku: 'ASH-R4G',
    title: 'Ashvarn four-burner gas range',
    priceExVatPence: 226_000,
    sizeMm: [610, 800, 920],
    weightKg: 94,
    gasKw: 29,
    stock: 14,
    ...gasRangeOptions,
    illustration: { draw: drawRange, top: 'burners', knobCount: 5 },
    description:
      'The same burners and castings as the six-burner, in a 610 mm gap. The 1/1 GN oven has a drop-down door strong enough to rest a full roasting tin on. A good fit for pubs and cafés serving up to 60 covers.',
  },
  {
    sku: 'ASH-RST9',
    title: 'Ashvarn solid top gas range',
    priceExVatPence: 364_500,
    sizeMm: [900, 800, 910],
    weightKg: 176,
    gasKw: 19,
    stock: 3,
    ...floorGasOptions,
    illustration: { draw: drawRange, top: 'solid', doorCount: 2, knobCount: 2 },
    description:
      'A cast iron bullseye top that runs from 450°C at the centre to 200°C at the edge, so you control a dozen pans by sliding them. Lift out the rings for a direct flame. The oven below takes 2/1 GN trays.',
  },
  {
    sku: 'ASH-R6DF',
    title: 'Ashvarn six-burner dual fuel range with fan oven',
    priceExVatPence: 379_000,
    sizeMm: [900, 800, 920],
    weightKg: 139,
    gasKw: 35,
    powerKw: 2.9,
    stock: 6,
    ...floorGasOptions,
    illustration: { draw: drawRange, top: 'burners', hasWindow: true, knobCount: 8, knobColor: '#2D3037' },
    description:
      'Gas on top for speed, with an electric fan oven below for even pastry. The oven runs from a 13 A socket and has a lit, double-glazed door and four shelf positions.',
  },
  {
    sku: 'ASH-R6G-MK1',
    title: 'Ashvarn Mk 1 six-burner gas range',
    priceExVatPence: 239_000,
    sizeMm: [900, 770, 920],
    weightKg: 122,
    gasKw: 38,
    isDiscontinued: true,
    illustration: { draw: drawRange, top: 'burners', doorCount: 2, color: '#3A3E46', knobCount: 7 },
    description:
      'The black-fronted original, now replaced by model ASH-R6G. We still stock its thermocouples, knobs, burner heads and oven thermostat.',
  },
];

const electricRanges = [
  {
    sku: 'VOL-IR4',
    title: 'Voltessa four-zone induction range',
    priceExVatPence: 649_000,
    sizeMm: [800, 750, 890],
    weightKg: 112,
    powerKw: 17,
    stock: 5,
    options: [rangeBase, ...createSiteOptions(24_000)],
    illustration: { draw: drawRange, top: 'induction', hasWindow: true, knobCount: 5 },
    description:
      'Four 3.5 kW zones under 6 mm ceramic glass bring ten litres to the boil in about 17 minutes and switch off when the pan lifts. The fan oven takes four 1/1 GN trays. Needs a 400 V three-phase supply.',
  },
  {
    sku: 'VOL-ER6',
    title: 'Voltessa six-plate electric range',
    priceExVatPence: 274_000,
    sizeMm: [900, 750, 900],
    weightKg: 108,
    powerKw: 15.6,
    options: [createSupplyOption(), rangeBase, ...createSiteOptions(24_000)],
    variants: [
      { sku: 'VOL-ER6001', choiceIds: ['single-phase'], priceExVatPence: 289_000, stock: 2 },
      { sku: 'VOL-ER6003', choiceIds: ['three-phase'], priceExVatPence: 274_000, stock: 9 },
    ],
    illustration: { draw: drawRange, top: 'hotplates', doorCount: 2, knobCount: 7 },
    description:
      'Sealed cast iron hotplates that work with any flat pan and shrug off boil-overs. Simple six-position switches make it a favourite in schools, care homes and village halls.',
  },
];

const hobs = [
  {
    sku: 'VOL-IH1',
    title: 'Voltessa single induction hob, 3 kW',
    priceExVatPence: 21_400,
    sizeMm: [340, 420, 115],
    weightKg: 6,
    powerKw: 3,
    stock: 64,
    illustration: { draw: drawCountertopUnit, top: 'induction', displayText: 'P9' },
    description:
      'An extra ring wherever there is a 13 A socket. It has twenty power levels on a proper dial, a three-hour timer and a washable grease filter. Takes pans from 120 to 280 mm.',
  },
  {
    sku: 'VOL-IH2',
    title: 'Voltessa twin induction hob, 7 kW',
    priceExVatPence: 116_000,
    sizeMm: [700, 460, 140],
    weightKg: 15,
    powerKw: 7,
    stock: 11,
    options: [createSupplyOption()],
    illustration: { draw: drawCountertopUnit, top: 'induction', knobCount: 2, displayText: '9  4' },
    description:
      'Two side-by-side 3.5 kW zones that each hold full power, with no sharing between them. Built for all-day sauté work and theatre cooking. Hard-wired.',
  },
  {
    sku: 'KES-BR2',
    title: 'Kestwick double electric boiling ring',
    priceExVatPence: 13_900,
    sizeMm: [600, 320, 150],
    weightKg: 7,
    powerKw: 2.9,
    stock: 36,
    illustration: { draw: drawCountertopUnit, top: 'hotplates', knobCount: 2 },
    description:
      'Two cast iron plates on one 13 A plug, for beans, porridge and poached eggs. It works with any flat pan and stows on a shelf.',
  },
  {
    sku: 'ASH-BT4',
    title: 'Ashvarn four-burner gas boiling top',
    priceExVatPence: 94_500,
    sizeMm: [600, 620, 270],
    weightKg: 34,
    gasKw: 18,
    ...countertopGasOptions,
    guide: 'gasRange',
    variants: [
      { sku: 'ASH-BT4-N', choiceIds: ['natural'], priceExVatPence: 94_500, stock: 3 },
      { sku: 'ASH-BT4-P', choiceIds: ['lpg'], priceExVatPence: 99_500, stock: 0 },
    ],
    illustration: { draw: drawCountertopUnit, top: 'burners', knobCount: 4 },
    description:
      'Four 4.5 kW burners for a bench or a refrigerated base. It needs no electricity, so the LPG version suits food trucks and marquees. The spill tray lifts out for cleaning.',
  },
];

export const ranges = {
  id: 'ranges',
  name: 'Ranges & suites',
  coverSku: 'ASH-R6G',
  subcategories: [
    {
      id: 'cooking-suites',
      name: 'Cooking suites',
      guide: 'suite',
      dutyHoursPerDay: 3,
      isMadeToOrder: true,
      leadTimeDays: 28,
      products: suites,
    },
    { id: 'gas-ranges', name: 'Gas ranges', guide: 'gasRange', dutyHoursPerDay: 3, products: gasRanges },
    {
      id: 'electric-ranges',
      name: 'Electric ranges',
      guide: 'electricHob',
      dutyHoursPerDay: 3,
      products: electricRanges,
    },
    { id: 'hobs', name: 'Hobs', guide: 'electricHob', dutyHoursPerDay: 2, products: hobs },
    { id: 'gas-fittings', name: 'Gas hoses', products: gasFittings },
  ],
};
