import {
  drawCanopy,
  drawHandBasin,
  drawPreRinseTap,
  drawShelving,
  drawSink,
  drawTable,
  drawWallCupboard,
} from '../illustrations/fabrication.js';
import { createExtrasOption } from '../options/commonOptions.js';
import { tableOptions } from '../options/tableOptions.js';

const tableExtras = createExtrasOption([
  { id: 'castors', label: 'Braked castors', priceDeltaPence: 4800 },
  { id: 'drawer', label: '1/1 GN drawer', priceDeltaPence: 9500 },
]);

const drainerSide = {
  id: 'drainer',
  name: 'Drainer',
  kind: 'select',
  helpText: 'As you face the sink.',
  choices: [
    { id: 'right', label: 'Right-hand drainer', isDefault: true, skuSuffix: '-R' },
    { id: 'left', label: 'Left-hand drainer', skuSuffix: '-L', illustration: { isDrainerLeft: true } },
  ],
};

const tables = [
  {
    sku: 'STM-MTM',
    title: 'Stellmoor made-to-measure stainless steel table',
    priceExVatPence: 21_500,
    sizeMm: [600, 500, 750],
    weightKg: 38,
    isMadeToOrder: true,
    leadTimeDays: 10,
    configurable: true,
    options: tableOptions,
    illustration: { draw: drawTable, w: 1500, d: 650, h: 900, hasUpstand: true },
    description:
      'Fills the awkward gap exactly. Give us the width to the nearest 10 mm, then choose the depth, height, steel and fittings. It arrives fully welded, with a sound-deadened top that carries 250 kg. The starting price is for the smallest size.',
  },
  {
    sku: 'STM-WT12',
    title: 'Stellmoor wall table with undershelf, 1,200 mm',
    priceExVatPence: 13_900,
    sizeMm: [1200, 600, 900],
    weightKg: 22,
    stock: 54,
    options: [tableExtras],
    illustration: { draw: drawTable, hasUpstand: true },
    description:
      'The everyday prep bench, in 430 grade steel with an upstand to stop spills running down the wall. It comes flat-packed and goes together in ten minutes.',
  },
  {
    sku: 'STM-CT18',
    title: 'Stellmoor centre table with two shelves, 1,800 mm',
    priceExVatPence: 26_500,
    sizeMm: [1800, 700, 900],
    weightKg: 41,
    stock: 18,
    options: [tableExtras],
    illustration: { draw: drawTable, shelfHeights: [160, 480] },
    description:
      'A flat-topped island that two chefs can work from opposite sides. Both shelves adjust, and the reinforced top takes a 20 litre mixer.',
  },
  {
    sku: 'STM-ES6',
    title: 'Stellmoor low equipment stand, 600 mm',
    priceExVatPence: 10_900,
    sizeMm: [600, 700, 600],
    weightKg: 14,
    stock: 3,
    illustration: { draw: drawTable, shelfHeights: [140] },
    description:
      'Brings a countertop griddle, fryer or boiling top down to working height. It carries 150 kg on adjustable feet.',
  },
];

const sinks = [
  {
    sku: 'STM-SK15D',
    title: 'Stellmoor double-bowl sink, 1,500 mm',
    priceExVatPence: 37_900,
    sizeMm: [1500, 600, 900],
    weightKg: 36,
    stock: 13,
    options: [drainerSide],
    illustration: { draw: drawSink, bowlCount: 2 },
    description:
      'One bowl to wash and one to rinse, each deep enough for a stockpot. Pressed from 304 grade steel, with a mixer tap, standpipe wastes and an undershelf.',
  },
  {
    sku: 'STM-SK10',
    title: 'Stellmoor single-bowl sink, 1,000 mm',
    priceExVatPence: 24_500,
    sizeMm: [1000, 600, 900],
    weightKg: 24,
    stock: 21,
    options: [drainerSide],
    illustration: { draw: drawSink, bowlCount: 1 },
    description:
      'A separate sink for washing vegetables and salad, with a ribbed drainer and an anti-drip edge. The mixer tap and waste are included.',
  },
  {
    sku: 'STM-HB40',
    title: 'Stellmoor knee-operated hand basin',
    priceExVatPence: 14_500,
    sizeMm: [400, 340, 200],
    weightKg: 5,
    stock: 40,
    illustration: { draw: drawHandBasin },
    description:
      'Press the front panel with a knee for 15 seconds of warm water, with nothing to touch afterwards. The wall bracket and mixing valve are in the box.',
  },
  {
    sku: 'AQL-PR1',
    title: 'Aqualorn pre-rinse spray with pot filler',
    priceExVatPence: 19_900,
    sizeMm: [200, 350, 1000],
    weightKg: 6,
    stock: 26,
    illustration: { draw: drawPreRinseTap },
    description:
      'Blasts plates clean before they reach the dishwasher, so the wash water lasts longer. It mounts on the deck, with a sprung hose and a separate swivel spout.',
  },
];

const storage = [
  {
    sku: 'STM-SH4',
    title: 'Stellmoor four-tier shelving, 1,200 mm',
    priceExVatPence: 16_900,
    sizeMm: [1200, 500, 1800],
    weightKg: 26,
    stock: 34,
    illustration: { draw: drawShelving, shelfCount: 4, hasTubs: true },
    description:
      'Slatted stainless shelves let air move in a dry store or cold room, and carry 120 kg each. They adjust in 25 mm steps without tools. Tubs are not included.',
  },
  {
    sku: 'STM-TR3',
    title: 'Stellmoor three-tier clearing trolley',
    priceExVatPence: 11_500,
    sizeMm: [860, 540, 940],
    weightKg: 13,
    stock: 29,
    illustration: { draw: drawShelving, shelfCount: 3, hasCastors: true },
    description:
      'Lipped, sound-deadened trays and rubber castors keep it quiet in the dining room. It carries 120 kg and has two brakes.',
  },
  {
    sku: 'STM-TR2',
    title: 'Stellmoor two-tier service trolley',
    priceExVatPence: 8900,
    sizeMm: [710, 410, 820],
    weightKg: 9,
    stock: 4,
    illustration: { draw: drawShelving, shelfCount: 2, hasCastors: true },
    description:
      'Narrow enough for corridors and small lifts, with room between the trays for a tea urn. It carries 80 kg.',
  },
  {
    sku: 'STM-WC10',
    title: 'Stellmoor sliding-door wall cupboard',
    priceExVatPence: 25_900,
    sizeMm: [1000, 400, 600],
    weightKg: 24,
    stock: 0,
    illustration: { draw: drawWallCupboard },
    description:
      'Keeps spices and dry goods above the bench and out of the steam. The doors slide, so there are no corners at head height. One adjustable shelf.',
  },
];

const extraction = [
  {
    sku: 'STM-CN18',
    title: 'Stellmoor extraction canopy kit, 1,800 mm',
    priceExVatPence: 154_000,
    sizeMm: [1800, 1000, 600],
    weightKg: 86,
    powerKw: 0.55,
    dutyHoursPerDay: 10,
    isMadeToOrder: true,
    leadTimeDays: 12,
    illustration: { draw: drawCanopy },
    description:
      'A wall canopy with four baffle filters, a fan and a speed controller, to cover a cookline up to 1.3 m wide. Ducting is not included. Gas appliances also need an interlock.',
  },
  {
    sku: 'STM-VENT',
    title: 'Stellmoor bespoke kitchen ventilation system',
    priceExVatPence: null,
    weightKg: 300,
    powerType: 'electric',
    isMadeToOrder: true,
    leadTimeDays: 35,
    illustration: { draw: drawCanopy, w: 3000, d: 1200, h: 650 },
    description:
      'Canopy, ductwork, fresh air supply, odour control and gas interlock, designed around your cookline. The quote includes a survey and drawings for your planning application.',
  },
];

export const tablesAndSinks = {
  id: 'tables-sinks',
  name: 'Tables & sinks',
  coverSku: 'STM-SK15D',
  subcategories: [
    { id: 'tables', name: 'Tables', guide: 'fabrication', products: tables },
    { id: 'sinks', name: 'Sinks & taps', guide: 'fabrication', products: sinks },
    { id: 'storage', name: 'Shelving & trolleys', guide: 'fabrication', products: storage },
    { id: 'extraction', name: 'Extraction', products: extraction },
  ],
};
