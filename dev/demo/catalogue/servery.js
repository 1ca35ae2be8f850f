import { COPPER, IRON, STEEL, WHITE } from '../drawing/colors.js';
import { drawUrn } from '../illustrations/beverage.js';
import { drawCountertopUnit } from '../illustrations/ranges.js';
import { drawBottleCooler } from '../illustrations/refrigeration.js';
import { drawCarveryStation, drawDisplayCase, drawHotCupboard } from '../illustrations/servery.js';
import { assetTag, createExtrasOption, createSiteOptions } from '../options/commonOptions.js';

const cupboardOptions = [...createSiteOptions(), assetTag];

const bainsMarie = [
  {
    sku: 'HLD-BM3',
    title: 'Holdwick wet heat bain-marie with three pans',
    priceExVatPence: 26_400,
    sizeMm: [580, 380, 250],
    weightKg: 11,
    powerKw: 1.3,
    stock: 30,
    options: [createExtrasOption([{ id: 'lids', label: 'Three notched lids', priceDeltaPence: 1650 }])],
    illustration: { draw: drawCountertopUnit, top: 'foodWells', panColumnCount: 3 },
    description:
      'Holds curry, beans or gravy above 63°C over gently heated water. Three 1/3 GN pans are included, and a drain tap saves carrying it to the sink.',
  },
  {
    sku: 'HLD-BM6D',
    title: 'Holdwick dry heat bain-marie with six pans',
    priceExVatPence: 46_800,
    sizeMm: [720, 600, 290],
    weightKg: 21,
    powerKw: 1.8,
    stock: 9,
    illustration: {
      draw: drawCountertopUnit,
      top: 'foodWells',
      panColumnCount: 3,
      panRowCount: 2,
      knobCount: 2,
    },
    description:
      'No water to fill, drain or descale, and up to temperature in 15 minutes. Two zones hold a full breakfast in six 1/3 GN pans.',
  },
  {
    sku: 'KES-SK10',
    title: 'Kestwick soup kettle, 10 litres',
    priceExVatPence: 5900,
    sizeMm: [345, 345, 370],
    weightKg: 5,
    powerKw: 0.4,
    stock: 66,
    illustration: { draw: drawUrn, color: IRON },
    description:
      'Keeps 30 portions of soup hot in a water jacket, so it never catches. The steel liner lifts out, and the hinged lid has a notch for the ladle.',
  },
];

const hotCupboards = [
  {
    sku: 'HLD-SV15',
    title: 'Holdwick mobile servery with heated gantry',
    priceExVatPence: 222_800,
    sizeMm: [1500, 670, 1400],
    weightKg: 104,
    powerKw: 3,
    dutyHoursPerDay: 8,
    stock: 8,
    options: cupboardOptions,
    illustration: { draw: drawHotCupboard, top: 'foodWells', color: '#8A2F6B', lampColor: STEEL },
    description:
      'A complete hot counter for all-day canteens: four 1/1 GN wells under heat lamps, with a cupboard below for the next batch. It wheels into the hall and runs from one 13 A socket.',
  },
  {
    sku: 'HLD-HC12',
    title: 'Holdwick plain-top hot cupboard, 1,200 mm',
    priceExVatPence: 114_000,
    sizeMm: [1200, 670, 900],
    weightKg: 68,
    powerKw: 2,
    stock: 10,
    options: cupboardOptions,
    illustration: { draw: drawHotCupboard },
    description:
      'Warms 300 plates or holds 48 plated meals, with a fan to even out the heat. The sliding doors lift off for cleaning, and the top serves as a pass.',
  },
  {
    sku: 'HLD-HC9B',
    title: 'Holdwick bain-marie top hot cupboard, 900 mm',
    priceExVatPence: 132_000,
    sizeMm: [900, 670, 900],
    weightKg: 59,
    powerKw: 2.5,
    stock: 0,
    options: cupboardOptions,
    backorderDays: 10,
    illustration: { draw: drawHotCupboard, top: 'foodWells' },
    description:
      'Sized for a care home dining room or a small lift. The wells and the cupboard have separate thermostats, and corner bumpers protect the door frames.',
  },
];

const heatedDisplays = [
  {
    sku: 'HLD-PC60',
    title: 'Holdwick heated pie cabinet',
    priceExVatPence: 38_500,
    sizeMm: [640, 400, 560],
    weightKg: 22,
    powerKw: 0.9,
    stock: 16,
    illustration: { draw: drawDisplayCase, shelfCount: 3, isHeated: true },
    description:
      'Shows 40 pies or pasties on three lit shelves. A small water tray keeps the pastry from drying out, and the doors slide open from the staff side.',
  },
  {
    sku: 'HLD-CS2E',
    title: 'Holdwick two-lamp carvery station',
    partNumber: 'CS2E',
    priceExVatPence: 62_000,
    sizeMm: [760, 560, 640],
    weightKg: 19,
    powerKw: 1,
    stock: 7,
    illustration: { draw: drawCarveryStation, lampColor: STEEL },
    description:
      'A heated base and two infrared lamps keep roasts and vegetables at serving temperature. Takes two 1/1 GN dishes, and comes with a spiked carving tray.',
  },
  {
    sku: 'HLD-CS3C',
    title: 'Holdwick three-lamp copper buffet station',
    partNumber: 'CS2/E',
    priceExVatPence: 89_000,
    sizeMm: [1100, 560, 640],
    weightKg: 27,
    powerKw: 1.5,
    stock: 2,
    illustration: { draw: drawCarveryStation, lampColor: COPPER },
    description:
      'The extended version of the carvery station, with copper shades for hotel breakfasts and weddings. The lamps dim separately from the base.',
  },
];

const chilledDisplays = [
  {
    sku: 'RIM-PD12',
    title: 'Rimewell patisserie display fridge, 1,200 mm',
    priceExVatPence: 189_000,
    sizeMm: [1200, 680, 1200],
    weightKg: 165,
    powerKw: 0.49,
    stock: 4,
    options: createSiteOptions(),
    illustration: { draw: drawDisplayCase, shelfCount: 3, color: IRON },
    description:
      'Square, heated glass stays clear of mist, and every shelf has its own light. Gentle airflow holds cream cakes at 2 to 6°C without drying them. Climate class 3, for rooms up to 25°C.',
  },
  {
    sku: 'RIM-CD70',
    title: 'Rimewell countertop cake display fridge',
    priceExVatPence: 49_500,
    sizeMm: [700, 460, 620],
    weightKg: 39,
    powerKw: 0.16,
    stock: 12,
    illustration: { draw: drawDisplayCase, shelfCount: 2, color: WHITE },
    description:
      'Puts 100 litres of cakes and sandwiches at eye level beside the till. It has sliding rear doors and evaporates its own defrost water.',
  },
  {
    sku: 'RIM-MD10',
    title: 'Rimewell grab-and-go multideck, 1,000 mm',
    priceExVatPence: 174_000,
    sizeMm: [1000, 640, 1950],
    weightKg: 148,
    powerKw: 0.95,
    dutyHoursPerDay: 14,
    stock: 5,
    options: createSiteOptions(),
    illustration: { draw: drawBottleCooler, doorCount: 0, color: WHITE },
    description:
      'Five open, lit decks for drinks, salads and sandwiches, with ticket strips and a night blind. Keep it away from doors and air conditioning, which break its air curtain. Climate class 3.',
  },
  {
    sku: 'RIM-GD380',
    title: 'Rimewell glass-door display fridge, 380 litres',
    priceExVatPence: 64_500,
    sizeMm: [620, 620, 1900],
    weightKg: 78,
    powerKw: 0.26,
    stock: 18,
    options: createSiteOptions(),
    additionalCategoryIds: ['upright-fridges'],
    illustration: { draw: drawBottleCooler, doorCount: 1 },
    description:
      'Holds 430 cans behind a self-closing door, on a fifth of the electricity of an open multideck. Full-height lighting shows every shelf. Climate class 4.',
  },
];

export const servery = {
  id: 'servery',
  name: 'Servery & display',
  coverSku: 'RIM-PD12',
  subcategories: [
    { id: 'bains-marie', name: 'Bains-marie', guide: 'hotHolding', dutyHoursPerDay: 4, products: bainsMarie },
    {
      id: 'hot-cupboards',
      name: 'Hot cupboards',
      guide: 'hotHolding',
      dutyHoursPerDay: 3,
      products: hotCupboards,
    },
    {
      id: 'heated-displays',
      name: 'Heated displays',
      guide: 'hotHolding',
      dutyHoursPerDay: 5,
      products: heatedDisplays,
    },
    {
      id: 'chilled-displays',
      name: 'Chilled displays',
      guide: 'refrigeration',
      dutyHoursPerDay: 10,
      products: chilledDisplays,
    },
  ],
};
