import { WHITE } from '../drawing/colors.js';
import { drawChestFreezer, drawColdCabinet, drawColdCounter } from '../illustrations/refrigeration.js';
import { assetTag, createSiteOptions, createWarrantyOption, doorHinge } from '../options/commonOptions.js';

const cabinetOptions = [...createSiteOptions(), createWarrantyOption(9500), assetTag];
const singleDoorOptions = [doorHinge, ...cabinetOptions];

const counterFront = {
  id: 'front',
  name: 'Doors and drawers',
  kind: 'select',
  choices: [
    { id: 'doors', label: 'Three doors', isDefault: true },
    {
      id: 'two-drawers',
      label: 'Two doors, two drawers',
      priceDeltaPence: 24_000,
      skuSuffix: '-D2',
      illustration: { drawerSectionCount: 1 },
    },
    {
      id: 'six-drawers',
      label: 'Six drawers',
      priceDeltaPence: 66_000,
      skuSuffix: '-D6',
      leadTimeDays: 7,
      illustration: { drawerSectionCount: 3 },
    },
  ],
};

const undercounter = [
  {
    sku: 'ISB-UR140',
    title: 'Isbrekk stainless steel undercounter refrigerator, 140 litres',
    priceExVatPence: 68_900,
    sizeMm: [600, 620, 830],
    weightKg: 46,
    powerKw: 0.12,
    stock: 38,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet },
    description:
      'Holds 1 to 4°C beside the cookline, in kitchens as hot as 40°C (climate class 5). It breathes from the front, so it can be boxed in under a worktop. Stainless steel inside and out, with two shelves, a self-closing door and a push-in seal.',
  },
  {
    sku: 'ISB-UF140',
    title: 'Isbrekk stainless steel undercounter freezer, 140 litres',
    priceExVatPence: 75_900,
    sizeMm: [600, 620, 830],
    weightKg: 49,
    powerKw: 0.2,
    dutyHoursPerDay: 10,
    stock: 17,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet, displayText: '-20°' },
    description:
      'Keeps chips and ice cream within reach of the section that needs them. Automatic defrost and 60 mm insulation hold −18 to −22°C at climate class 5.',
  },
  {
    sku: 'RIM-UR130W',
    title: 'Rimewell white undercounter refrigerator, 130 litres',
    priceExVatPence: 32_900,
    sizeMm: [600, 585, 850],
    weightKg: 39,
    powerKw: 0.1,
    stock: 52,
    illustration: { draw: drawColdCabinet, color: WHITE, displayText: '4°' },
    description:
      'A lockable, fan-cooled cabinet for milk and sandwich fillings. Climate class 4 suits a servery or storeroom up to 30°C, rather than a hot kitchen.',
  },
  {
    sku: 'ISB-UD2',
    title: 'Isbrekk two-drawer undercounter refrigerator',
    priceExVatPence: 104_500,
    sizeMm: [660, 680, 830],
    weightKg: 61,
    powerKw: 0.14,
    stock: 2,
    options: cabinetOptions,
    illustration: { draw: drawColdCabinet, drawerCount: 2, displayText: '2°' },
    description:
      'Each drawer pulls right out and carries 40 kg of 1/1 GN pans, so nobody kneels during service. It can be set down to −2°C for fish and meat. Climate class 5.',
  },
];

const upright = [
  {
    sku: 'ISB-R600',
    title: 'Isbrekk upright gastronorm fridge, 600 litres',
    priceExVatPence: 142_000,
    sizeMm: [740, 830, 2010],
    weightKg: 118,
    powerKw: 0.25,
    stock: 21,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet },
    description:
      'Takes 2/1 GN shelves in 23 positions, with the compressor on top, away from flour and mop water. A door alarm and 30-day temperature log help with food safety records. Climate class 5.',
  },
  {
    sku: 'ISB-R1200',
    title: 'Isbrekk double-door upright fridge, 1,200 litres',
    priceExVatPence: 224_000,
    sizeMm: [1400, 830, 2010],
    weightKg: 182,
    powerKw: 0.45,
    stock: 8,
    options: cabinetOptions,
    illustration: { draw: drawColdCabinet, doorCount: 2 },
    description:
      'Bulk storage where there is no room for a cold room. Ducted air keeps all six shelves within a degree of each other, even when full. Climate class 5. Measure your doorways before ordering.',
  },
  {
    sku: 'RIM-R400W',
    title: 'Rimewell white upright fridge, 400 litres',
    priceExVatPence: 61_500,
    sizeMm: [600, 640, 1850],
    weightKg: 69,
    powerKw: 0.18,
    stock: 0,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet, color: WHITE, displayText: '4°' },
    description:
      'A slim storeroom fridge that passes through a domestic doorway. It has four adjustable shelves, a lock and a wipe-clean liner. Climate class 4.',
  },
];

const freezers = [
  {
    sku: 'RIM-CF390',
    title: 'Rimewell chest freezer with steel lid, 390 litres',
    priceExVatPence: 52_900,
    sizeMm: [1300, 700, 860],
    weightKg: 58,
    powerKw: 0.16,
    stock: 15,
    options: createSiteOptions(),
    illustration: { draw: drawChestFreezer },
    description:
      'The cheapest way to store frozen stock, with a stainless lid that doubles as a worktop. Left shut, it stays frozen for 30 hours in a power cut. Two baskets and a defrost drain are included.',
  },
  {
    sku: 'RIM-CF200',
    title: 'Rimewell chest freezer with steel lid, 200 litres',
    priceExVatPence: 36_900,
    sizeMm: [820, 620, 860],
    weightKg: 38,
    powerKw: 0.11,
    stock: 22,
    options: createSiteOptions(),
    illustration: { draw: drawChestFreezer },
    description:
      'Overflow storage for a café or kiosk, with a lock and an outside temperature display. It works in unheated stores down to 5°C.',
  },
  {
    sku: 'ISB-F600',
    title: 'Isbrekk upright gastronorm freezer, 600 litres',
    priceExVatPence: 168_000,
    sizeMm: [740, 830, 2010],
    weightKg: 126,
    powerKw: 0.55,
    stock: 12,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet, displayText: '-21°' },
    description:
      'The matching freezer to the R600 fridge. A heated door frame stops the seal from sticking, and hot-gas defrost finishes before the food notices. Climate class 5.',
  },
  {
    sku: 'ISB-BC20',
    title: 'Isbrekk blast chiller and freezer, 20 kg',
    priceExVatPence: 289_000,
    sizeMm: [790, 760, 960],
    weightKg: 104,
    powerKw: 1.2,
    dutyHoursPerDay: 4,
    stock: 3,
    options: singleDoorOptions,
    illustration: { draw: drawColdCabinet, displayText: '1:30' },
    description:
      'Takes 20 kg of cooked food from 70°C to 3°C in 90 minutes, or freezes 12 kg in four hours. The core probe ends the cycle and switches to holding. Fits five 1/1 GN trays.',
  },
];

const counters = [
  {
    sku: 'ISB-C3',
    title: 'Isbrekk three-section refrigerated counter',
    priceExVatPence: 178_000,
    sizeMm: [1800, 700, 850],
    weightKg: 128,
    powerKw: 0.35,
    stock: 10,
    options: [counterFront, ...cabinetOptions],
    illustration: { draw: drawColdCounter, doorCount: 3 },
    description:
      'A 1.8 m worktop over 420 litres of 1/1 GN storage. Choose doors for tubs and boxes, or drawers for portioned mise en place. The refrigeration unit slides out for servicing. Climate class 5.',
  },
  {
    sku: 'RIM-C2',
    title: 'Rimewell two-door counter fridge',
    priceExVatPence: 86_500,
    sizeMm: [1360, 700, 850],
    weightKg: 92,
    powerKw: 0.26,
    stock: 14,
    options: cabinetOptions,
    illustration: { draw: drawColdCounter, doorCount: 2 },
    description:
      'A 280 litre prep counter on braked castors, with a top that carries a microwave or contact grill. The doors stay open past 90 degrees for loading. Climate class 4.',
  },
  {
    sku: 'RIM-PZ2',
    title: 'Rimewell granite-top pizza prep counter',
    priceExVatPence: 149_500,
    sizeMm: [1510, 800, 1050],
    weightKg: 214,
    powerKw: 0.42,
    stock: 1,
    options: cabinetOptions,
    illustration: { draw: drawColdCounter, doorCount: 2, hasToppingWell: true },
    description:
      'Cool granite for stretching dough, with a chilled rail of seven 1/3 GN topping pans behind it. The cupboards take fourteen 600 × 400 mm dough trays.',
  },
];

export const refrigeration = {
  id: 'refrigeration',
  name: 'Refrigeration',
  coverSku: 'ISB-R1200',
  subcategories: [
    {
      id: 'undercounter-cabinets',
      name: 'Undercounter',
      guide: 'refrigeration',
      dutyHoursPerDay: 8,
      products: undercounter,
    },
    {
      id: 'upright-fridges',
      name: 'Upright fridges',
      guide: 'refrigeration',
      dutyHoursPerDay: 8,
      products: upright,
    },
    { id: 'freezers', name: 'Freezers', guide: 'refrigeration', dutyHoursPerDay: 10, products: freezers },
    {
      id: 'prep-counters',
      name: 'Prep counters',
      guide: 'refrigeration',
      dutyHoursPerDay: 8,
      products: counters,
    },
  ],
};
