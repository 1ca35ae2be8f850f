import {
  drawCombiOven,
  drawConvectionOven,
  drawDeckOven,
  drawDomeOven,
  drawMicrowave,
} from '../illustrations/ovens.js';
import { combiOptions } from '../options/combiOptions.js';
import {
  createSiteOptions,
  createStandOption,
  createSupplyOption,
  createWarrantyOption,
  gasType,
} from '../options/commonOptions.js';

const largeCombiOptions = [
  createStandOption(46_000),
  ...createSiteOptions(85_000),
  createWarrantyOption(64_000),
];

const combiOvens = [
  {
    sku: 'CAL-C61E',
    title: 'Calvetto Vapora six-grid electric combi oven',
    priceExVatPence: 589_000,
    sizeMm: [850, 790, 780],
    weightKg: 98,
    powerKw: 7,
    stock: 24,
    configurable: true,
    options: combiOptions,
    illustration: { draw: drawCombiOven, trayCount: 5 },
    description:
      'Roast, steam, bake and regenerate in one cabinet that holds six 1/1 GN trays, enough for 30 to 100 meals a day. The touchscreen stores 200 recipes, so a new starter gets the same result as the head chef. Choose the steam system, cleaning and stand to suit your kitchen.',
  },
  {
    sku: 'CAL-C101E',
    title: 'Calvetto Vapora ten-grid electric combi oven',
    priceExVatPence: 874_000,
    sizeMm: [850, 840, 1060],
    weightKg: 132,
    powerKw: 18.6,
    stock: 4,
    options: largeCombiOptions,
    illustration: { draw: drawCombiOven, trayCount: 8 },
    description:
      'Ten 1/1 GN levels, each with its own timer, for à la carte service or 200 school lunches. A steam generator, core probe and overnight wash are standard. Needs a 400 V three-phase supply, a cold feed and a drain.',
  },
  {
    sku: 'CAL-C101G',
    title: 'Calvetto Vapora ten-grid gas combi oven',
    priceExVatPence: 1_015_000,
    sizeMm: [880, 860, 1090],
    weightKg: 151,
    powerKw: 0.9,
    gasKw: 22,
    powerType: 'gas',
    stock: 2,
    options: [gasType, ...largeCombiOptions],
    illustration: { draw: drawCombiOven, trayCount: 7 },
    description:
      'Full ten-grid output for kitchens with no three-phase power to spare. A modulating burner reaches 200°C in four minutes. The fan and controls need a 13 A socket, and the oven must stand under a canopy.',
  },
  {
    sku: 'CAL-C201E',
    title:
      'Calvetto Vapora twenty-grid roll-in electric combi oven for banqueting and central production, with steam generator, six-point core probe, automatic wash system and 20 × 1/1 GN loading trolley',
    priceExVatPence: null,
    sizeMm: [880, 910, 1810],
    weightKg: 268,
    powerKw: 37,
    isMadeToOrder: true,
    leadTimeDays: 35,
    illustration: { draw: drawCombiOven, trayCount: 15 },
    description:
      'Wheel in twenty trays or fifty plated meals at once. We survey the floor, drain and power supply before pricing, because the trolley needs a level run into the cabinet.',
  },
];

const convectionOvens = [
  {
    sku: 'CAL-CV4',
    title: 'Calvetto four-tray bake-off convection oven',
    priceExVatPence: 79_500,
    sizeMm: [600, 660, 540],
    weightKg: 36,
    powerKw: 2.9,
    stock: 22,
    options: [createStandOption(21_000)],
    illustration: { draw: drawConvectionOven, trayCount: 3 },
    description:
      'Bakes 32 croissants from frozen in 18 minutes from an ordinary socket. A reversing fan colours every tray evenly, and the cool-touch glass door is safe beside customers. Four 460 × 330 mm trays are included.',
  },
  {
    sku: 'CAL-CV170',
    title: 'Calvetto twin-door convection oven, 170 litres',
    priceExVatPence: 264_000,
    sizeMm: [900, 820, 760],
    weightKg: 96,
    powerKw: 8.4,
    stock: 5,
    options: [createSupplyOption(), createStandOption(32_000), ...createSiteOptions(24_000)],
    illustration: { draw: drawConvectionOven, trayCount: 4, doorCount: 2 },
    description:
      'A roasting oven for carveries and schools, with four 2/1 GN shelves and a cook-and-hold setting for overnight joints. The linked doors open with one hand.',
  },
  {
    sku: 'KES-CV30',
    title: 'Kestwick compact convection oven, 30 litres',
    priceExVatPence: 32_900,
    sizeMm: [500, 520, 420],
    weightKg: 19,
    powerKw: 2.2,
    stock: 0,
    illustration: { draw: drawConvectionOven, trayCount: 2, color: '#3A3E46' },
    description:
      'A small fan oven for jacket potatoes, sausage rolls and a tray of scones. It takes three 1/2 GN trays, heats to 250°C and has a two-hour timer.',
  },
];

const pizzaOvens = [
  {
    sku: 'CAL-PZ44',
    title: 'Calvetto twin-deck electric pizza oven',
    priceExVatPence: 189_500,
    sizeMm: [980, 930, 750],
    weightKg: 124,
    powerKw: 9.4,
    stock: 7,
    options: [createSupplyOption(), createStandOption(34_000), ...createSiteOptions(24_000)],
    illustration: { draw: drawDeckOven, deckCount: 2 },
    description:
      'Two stone decks bake eight 13-inch pizzas at a time at up to 450°C. Each deck has separate top and bottom thermostats, so you can run just one on a quiet night.',
  },
  {
    sku: 'KES-PZ1',
    title: 'Kestwick single-deck countertop pizza oven',
    priceExVatPence: 37_200,
    sizeMm: [590, 560, 330],
    weightKg: 24,
    powerKw: 2,
    stock: 18,
    illustration: { draw: drawDeckOven, deckCount: 1 },
    description:
      'Puts a stone-baked 16-inch pizza on a bar menu without rewiring anything. It reaches 350°C in 20 minutes and cooks a fresh base in about five.',
  },
  {
    sku: 'CAL-DOME12',
    title: 'Calvetto Cupola gas-fired dome pizza oven',
    priceExVatPence: 1_180_000,
    sizeMm: [1500, 1500, 2000],
    weightKg: 950,
    gasKw: 29,
    isMadeToOrder: true,
    leadTimeDays: 42,
    options: [gasType, ...createSiteOptions(120_000)],
    illustration: { draw: drawDomeOven },
    description:
      'A copper-clad refractory dome with a live flame, for Neapolitan pizza in 90 seconds. The 1.2 m hearth holds seven at once. Check that your floor will carry 950 kg and that the way in is at least 1.55 m wide.',
  },
];

const microwaves = [
  {
    sku: 'KES-MW18',
    title: 'Kestwick programmable microwave, 1,800 W',
    priceExVatPence: 64_900,
    sizeMm: [510, 485, 340],
    weightKg: 29,
    powerKw: 2.8,
    stock: 31,
    illustration: { draw: drawMicrowave, control: 'keypad' },
    description:
      'Twin magnetrons heat from above and below with no turntable, so a 2/3 GN dish sits flat. Thirty one-touch programmes keep portions consistent through a busy service.',
  },
  {
    sku: 'KES-MW10',
    title: 'Kestwick dial microwave, 1,000 W',
    priceExVatPence: 22_900,
    sizeMm: [520, 410, 310],
    weightKg: 15,
    powerKw: 1.5,
    stock: 47,
    illustration: { draw: drawMicrowave, control: 'dial' },
    description:
      'Turn the dial and it starts. A light-duty 25 litre microwave with a steel cavity and sealed ceramic base, rated for up to 50 uses a day.',
  },
  {
    sku: 'CAL-HS12',
    title: 'Calvetto Lampo high-speed oven',
    priceExVatPence: 468_000,
    sizeMm: [520, 620, 440],
    weightKg: 52,
    powerKw: 2.99,
    dutyHoursPerDay: 3,
    stock: 3,
    options: [createWarrantyOption(34_000)],
    illustration: { draw: drawMicrowave, control: 'touchscreen', color: '#A8332A' },
    description:
      'Combines microwaves with jets of hot air to toast a panini in 45 seconds. A built-in catalytic filter means it needs no extraction, and it runs from a 13 A socket.',
  },
];

export const ovens = {
  id: 'ovens',
  name: 'Ovens',
  coverSku: 'CAL-C61E',
  subcategories: [
    {
      id: 'combi-ovens',
      name: 'Combi ovens',
      guide: 'combiOven',
      dutyHoursPerDay: 2.5,
      products: combiOvens,
    },
    {
      id: 'convection-ovens',
      name: 'Convection ovens',
      guide: 'oven',
      dutyHoursPerDay: 3,
      products: convectionOvens,
    },
    { id: 'pizza-ovens', name: 'Pizza ovens', guide: 'oven', dutyHoursPerDay: 4, products: pizzaOvens },
    { id: 'microwaves', name: 'Microwaves', guide: 'microwave', dutyHoursPerDay: 1, products: microwaves },
  ],
};
