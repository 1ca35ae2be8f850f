import { WHITE } from '../drawing/colors.js';
import {
  drawConveyorWasher,
  drawFrontLoader,
  drawHoodWasher,
  drawWaterVessel,
} from '../illustrations/warewashers.js';
import { createSupplyOption } from '../options/commonOptions.js';
import { dishwasherOptions, washerOptions } from '../options/washerOptions.js';
import { chemicals } from './consumables.js';

const dishwashers = [
  {
    sku: 'AQL-D50',
    title: 'Aqualorn D50 undercounter dishwasher',
    priceExVatPence: 218_000,
    sizeMm: [580, 610, 830],
    weightKg: 62,
    powerKw: 2.9,
    stock: 32,
    options: dishwasherOptions,
    illustration: { draw: drawFrontLoader, load: 'plates' },
    description:
      'Washes 18 plates in a 500 mm rack and rinses at 82°C, so they dry by themselves. A break tank and both chemical pumps are built in, and the double-skinned door keeps it quiet enough for an open kitchen. Choose the supply, boiler and drain to match your site.',
  },
  {
    sku: 'KES-DW50',
    title: 'Kestwick plug-in undercounter dishwasher',
    priceExVatPence: 129_500,
    sizeMm: [570, 600, 820],
    weightKg: 54,
    powerKw: 2.85,
    stock: 19,
    options: washerOptions,
    illustration: { draw: drawFrontLoader },
    description:
      'One button and one three-minute cycle, for cafés and community kitchens washing up to 15 racks an hour. Comes with a plate rack, an open rack and a cutlery basket.',
  },
  {
    sku: 'AQL-U70',
    title: 'Aqualorn U70 pot and utensil washer',
    priceExVatPence: 564_000,
    sizeMm: [720, 780, 1280],
    weightKg: 138,
    powerKw: 8.2,
    isMadeToOrder: true,
    leadTimeDays: 21,
    options: washerOptions,
    illustration: { draw: drawFrontLoader },
    description:
      'A high-pressure pump strips baked-on food from gastronorms, mixer bowls and 600 × 400 mm bakery trays. Cycles last two, four or eight minutes. Needs a 400 V three-phase supply.',
  },
  {
    sku: 'AQL-D45',
    title: 'Aqualorn D45 undercounter dishwasher',
    priceExVatPence: 164_000,
    sizeMm: [540, 580, 780],
    weightKg: 51,
    powerKw: 2.9,
    isDiscontinued: true,
    illustration: { draw: drawFrontLoader },
    description:
      'This 450 mm rack machine has been replaced by the D50. Its pumps, inlet valve, elements and door seal are still available as spares.',
  },
];

const glasswashers = [
  {
    sku: 'AQL-G40',
    title: 'Aqualorn G40 glasswasher, 16 pints',
    priceExVatPence: 134_000,
    sizeMm: [470, 540, 720],
    weightKg: 41,
    powerKw: 2.8,
    stock: 23,
    options: washerOptions,
    illustration: { draw: drawFrontLoader, load: 'glasses' },
    description:
      'Turns round 16 pint glasses every two minutes under a standard bar. The pump starts softly to protect stemware, and an optional cold rinse makes glasses ready to pour into.',
  },
  {
    sku: 'AQL-G50',
    title: 'Aqualorn G50 glasswasher on stand, 30 pints',
    priceExVatPence: 209_000,
    sizeMm: [580, 610, 1240],
    weightKg: 71,
    powerKw: 5.4,
    stock: 9,
    options: [createSupplyOption(), ...washerOptions],
    illustration: { draw: drawFrontLoader, h: 820, load: 'glasses', hasStand: true },
    description:
      'For a busy bar with a glass room: 900 pints an hour, loaded at waist height. The stand stores two racks, and the tank filters its own water between cycles.',
  },
  {
    sku: 'KES-GW35',
    title: 'Kestwick compact glasswasher, 12 pints',
    priceExVatPence: 87_500,
    sizeMm: [420, 480, 640],
    weightKg: 29,
    powerKw: 2.6,
    stock: 3,
    options: washerOptions,
    illustration: { draw: drawFrontLoader, load: 'glasses' },
    description:
      'Small enough for a coffee bar or a clubhouse counter. It takes a 350 mm rack and glasses up to 240 mm tall, and connects like a domestic washing machine.',
  },
];

const passThrough = [
  {
    sku: 'AQL-H60',
    title: 'Aqualorn H60 pass-through dishwasher',
    priceExVatPence: 389_000,
    sizeMm: [700, 780, 1500],
    weightKg: 118,
    powerKw: 7.1,
    stock: 7,
    options: [createSupplyOption(), ...washerOptions],
    illustration: { draw: drawHoodWasher },
    description:
      'Lower the hood and it starts; lift it and slide the next rack in. It washes up to 40 racks an hour at waist height, in a straight run or a corner. Allow 1,950 mm of headroom for the open hood.',
  },
  {
    sku: 'AQL-H80T',
    title: 'Aqualorn H80 pass-through dishwasher with tabling',
    priceExVatPence: 645_000,
    sizeMm: [2010, 780, 1500],
    weightKg: 184,
    powerKw: 13.5,
    stock: 2,
    options: washerOptions,
    illustration: { draw: drawHoodWasher, w: 700, isOpen: true, hasTabling: true },
    description:
      'A complete wash-up for 200 covers: a 70-rack-an-hour machine with inlet and outlet tables. The insulated hood holds its steam between cycles. Needs a 400 V three-phase supply.',
  },
  {
    sku: 'AQL-RC150',
    title: 'Aqualorn RC150 rack conveyor dishwasher',
    priceExVatPence: null,
    sizeMm: [2660, 780, 1620],
    weightKg: 340,
    powerKw: 32,
    isMadeToOrder: true,
    leadTimeDays: 42,
    illustration: { draw: drawConveyorWasher, w: 1350 },
    description:
      'Moves 150 racks an hour for hospitals, universities and stadiums, feeding from the left or the right. We quote after a survey, with tabling and a dryer drawn to fit your room.',
  },
];

const waterTreatment = [
  {
    sku: 'AQL-WS12',
    title: 'Aqualorn manual water softener, 12 litres',
    priceExVatPence: 9500,
    sizeMm: [190, 190, 510],
    weightKg: 12,
    stock: 44,
    illustration: { draw: drawWaterVessel },
    description:
      'Protects a dishwasher or glasswasher from limescale, treating about 1,500 litres of hard water between refills. Regenerate it with 1.5 kg of granular salt. Hoses are included.',
  },
  {
    sku: 'AQL-WF60',
    title: 'Aqualorn scale filter kit for coffee and steam',
    priceExVatPence: 18_500,
    sizeMm: [145, 145, 480],
    weightKg: 5,
    stock: 37,
    additionalCategoryIds: ['water-boilers'],
    illustration: { draw: drawWaterVessel, color: WHITE },
    description:
      'Removes scale and chlorine from the feed to an espresso machine, water boiler or combi oven. The cartridge treats about 4,000 litres and twists out without turning off the water.',
  },
];

export const warewashing = {
  id: 'warewashing',
  name: 'Warewashing',
  coverSku: 'AQL-D50',
  subcategories: [
    {
      id: 'dishwashers',
      name: 'Dishwashers',
      guide: 'warewasher',
      dutyHoursPerDay: 3,
      products: dishwashers,
    },
    {
      id: 'glasswashers',
      name: 'Glasswashers',
      guide: 'warewasher',
      dutyHoursPerDay: 2.5,
      products: glasswashers,
    },
    {
      id: 'pass-through',
      name: 'Pass-through & conveyor',
      guide: 'warewasher',
      dutyHoursPerDay: 3.5,
      products: passThrough,
    },
    { id: 'water-treatment', name: 'Water treatment', products: waterTreatment },
    { id: 'chemicals', name: 'Chemicals & salt', warrantyMonths: null, products: chemicals },
  ],
};
