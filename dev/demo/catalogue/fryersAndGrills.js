import {
  drawContactGrill,
  drawConveyorToaster,
  drawSalamander,
  drawSlotToaster,
} from '../illustrations/grills.js';
import { drawCountertopUnit, drawRange } from '../illustrations/ranges.js';
import {
  createExtrasOption,
  createSiteOptions,
  createSupplyOption,
  rangeBase,
} from '../options/commonOptions.js';
import { countertopGasOptions, floorGasOptions } from '../options/gasOptions.js';
import { gasGriddle } from './gasGriddle.js';

const fryers = [
  {
    sku: 'BRZ-FG18',
    title: 'Brazewell twin-basket gas fryer, 18 litres',
    priceExVatPence: 139_500,
    sizeMm: [400, 760, 1030],
    weightKg: 68,
    gasKw: 26,
    ...floorGasOptions,
    variants: [
      { sku: 'BRZ-FG1810', choiceIds: ['natural'], priceExVatPence: 139_500, stock: 16 },
      { sku: 'BRZ-FG1811', choiceIds: ['lpg'], priceExVatPence: 148_000, stock: 0, backorderDays: 5 },
    ],
    illustration: { draw: drawRange, top: 'tanks', knobCount: 1 },
    description:
      'Three burner tubes recover fast enough to turn out 28 kg of chips an hour. Crumbs sink into a deep cool zone instead of burning, so the oil lasts longer. It needs no electrical supply.',
  },
  {
    sku: 'BRZ-FE2X14',
    title: 'Brazewell twin-tank electric fryer with filtration',
    priceExVatPence: 309_000,
    sizeMm: [600, 700, 1030],
    weightKg: 82,
    powerKw: 18,
    stock: 4,
    options: [rangeBase, ...createSiteOptions(24_000)],
    illustration: { draw: drawRange, top: 'tanks', tankCount: 2, doorCount: 2, knobCount: 2 },
    description:
      'Two 14 litre tanks keep fish away from chips. The built-in pump filters a tank of hot oil in four minutes with nothing to lift. Needs a 400 V three-phase supply.',
  },
  {
    sku: 'KES-F8',
    title: 'Kestwick countertop fryer, 8 litres',
    priceExVatPence: 14_900,
    sizeMm: [290, 460, 370],
    weightKg: 7,
    powerKw: 2.9,
    stock: 58,
    illustration: { draw: drawCountertopUnit, top: 'tanks', basketCount: 1 },
    description:
      'A plug-in fryer for sides and starters, good for about 7 kg of chips an hour. The element lifts off and the tank goes in the dishwasher. Supplied with a basket and lid.',
  },
  {
    sku: 'KES-F2X8',
    title: 'Kestwick double countertop fryer, 2 × 8 litres',
    priceExVatPence: 27_900,
    sizeMm: [580, 460, 370],
    weightKg: 13,
    powerKw: 5.8,
    stock: 26,
    electricalSupply: 'plug',
    illustration: { draw: drawCountertopUnit, top: 'tanks', tankCount: 2, knobCount: 2 },
    description:
      'Two independent tanks, so one can be kept for vegetarian orders. Each has its own thermostat, safety cut-out and 13 A plug. Use two separate wall sockets, never an extension lead.',
  },
];

const griddles = [
  {
    sku: 'BRZ-CG9',
    title: 'Brazewell three-burner gas chargrill, 900 mm',
    priceExVatPence: 240_000,
    sizeMm: [900, 780, 390],
    weightKg: 92,
    gasKw: 24,
    dutyHoursPerDay: 6,
    ...countertopGasOptions,
    variants: [
      { sku: 'BRZ-CG9030', choiceIds: ['natural'], priceExVatPence: 240_000, stock: 6 },
      { sku: 'BRZ-CG9031', choiceIds: ['lpg'], priceExVatPence: 240_000, stock: 1 },
    ],
    illustration: { draw: drawCountertopUnit, top: 'chargrill', knobCount: 3 },
    description:
      'Steel radiants turn dripping fat into smoke and flavour, with no lava rock to replace. The cast iron bars reverse from a fine mark for fish to a broad one for steak. Cooks about 120 burgers an hour.',
  },
  {
    sku: 'BRZ-CG6F',
    title: 'Brazewell freestanding gas chargrill, 600 mm',
    priceExVatPence: 198_000,
    sizeMm: [600, 780, 975],
    weightKg: 88,
    gasKw: 16,
    dutyHoursPerDay: 6,
    stock: 0,
    ...floorGasOptions,
    illustration: { draw: drawRange, top: 'chargrill', doorCount: 2, knobCount: 2 },
    description:
      'A two-zone chargrill on its own cupboard, level with a standard range. Sear on one side and rest on the other. Fat runs to a drawer that empties from the front.',
  },
  gasGriddle,
  {
    sku: 'BRZ-GC75',
    title: 'Brazewell chrome electric griddle, 750 mm',
    priceExVatPence: 172_000,
    sizeMm: [750, 620, 330],
    weightKg: 58,
    powerKw: 6.5,
    stock: 7,
    options: [createSupplyOption()],
    illustration: { draw: drawCountertopUnit, top: 'griddle', knobCount: 2, plateColor: '#A9B3C0' },
    description:
      'A mirror-chrome plate radiates far less heat at the cook and scrapes clean in a minute. Two zones let eggs and burgers cook side by side, each at the right temperature.',
  },
  {
    sku: 'KES-G55',
    title: 'Kestwick half-ribbed countertop griddle',
    priceExVatPence: 21_900,
    sizeMm: [550, 450, 260],
    weightKg: 23,
    powerKw: 2.9,
    stock: 29,
    illustration: { draw: drawCountertopUnit, top: 'griddle', isHalfRibbed: true },
    description:
      'A plug-in breakfast griddle with a 10 mm steel plate: smooth for eggs, ribbed for bacon and burgers. Season it before first use and it improves with age.',
  },
];

const salamanders = [
  {
    sku: 'BRZ-SR60',
    title: 'Brazewell rise-and-fall salamander grill',
    priceExVatPence: 129_200,
    sizeMm: [600, 510, 520],
    weightKg: 44,
    powerKw: 4,
    stock: 9,
    options: [createSupplyOption()],
    illustration: { draw: drawSalamander },
    description:
      'The hood glides down to glaze and up to hold, and its elements glow within ten seconds, so it can stay off between orders. Open on three sides for use at the pass.',
  },
  {
    sku: 'ASH-SG75',
    title: 'Ashvarn gas salamander grill',
    priceExVatPence: 108_500,
    sizeMm: [750, 460, 480],
    weightKg: 39,
    gasKw: 8.5,
    stock: 2,
    ...countertopGasOptions,
    illustration: { draw: drawSalamander, hasSides: true },
    description:
      'Two ceramic plaques give fierce, even top heat for chops, gratins and trays of bacon. Each half has its own control. A branding plate and wall brackets are included.',
  },
];

const toasters = [
  {
    sku: 'KES-PG1',
    title: 'Kestwick single ribbed panini grill',
    priceExVatPence: 15_900,
    sizeMm: [320, 395, 230],
    weightKg: 16,
    powerKw: 1.8,
    stock: 42,
    options: [createExtrasOption([{ id: 'brush', label: 'Brass cleaning brush', priceDeltaPence: 850 }])],
    illustration: { draw: drawContactGrill },
    description:
      'Cast iron plates toast two panini in three minutes. The sprung lid settles level on anything from a wrap to a ciabatta without squeezing out the filling.',
  },
  {
    sku: 'BRZ-PG2',
    title: 'Brazewell double contact grill',
    priceExVatPence: 48_500,
    sizeMm: [570, 395, 230],
    weightKg: 28,
    powerKw: 2.9,
    stock: 13,
    illustration: { draw: drawContactGrill, lidCount: 2 },
    description:
      'Two lids and two thermostats, so a new order never interrupts the last one. It keeps up with 70 sandwiches an hour from a single 13 A socket.',
  },
  {
    sku: 'BRZ-CT400',
    title: 'Brazewell conveyor toaster',
    priceExVatPence: 79_500,
    sizeMm: [370, 450, 390],
    weightKg: 17,
    powerKw: 2.3,
    stock: 12,
    illustration: { draw: drawConveyorToaster },
    description:
      'Up to 400 slices an hour for hotel breakfasts, with cool sides for self-service. Belt speed sets the colour, and standby cuts the power by three quarters between sittings.',
  },
  {
    sku: 'KES-T6',
    title: 'Kestwick six-slot toaster',
    priceExVatPence: 17_500,
    sizeMm: [460, 220, 225],
    weightKg: 6,
    powerKw: 2.8,
    dutyHoursPerDay: 1,
    stock: 35,
    illustration: { draw: drawSlotToaster, slotCount: 6 },
    description:
      'Heat two, four or all six slots. The toast stays warm inside until you lift it, and every element can be replaced with a screwdriver.',
  },
];

export const fryersAndGrills = {
  id: 'fryers-grills',
  name: 'Fryers & grills',
  coverSku: 'KES-F2X8',
  subcategories: [
    { id: 'fryers', name: 'Fryers', guide: 'fryer', dutyHoursPerDay: 2.5, products: fryers },
    {
      id: 'griddles',
      name: 'Griddles & chargrills',
      guide: 'grill',
      dutyHoursPerDay: 3.5,
      products: griddles,
    },
    { id: 'salamanders', name: 'Salamanders', guide: 'grill', dutyHoursPerDay: 5, products: salamanders },
    {
      id: 'toasters',
      name: 'Panini grills & toasters',
      guide: 'grill',
      dutyHoursPerDay: 2.5,
      products: toasters,
    },
  ],
};
