import { IRON, STEEL, WHITE } from '../drawing/colors.js';
import {
  drawEspressoMachine,
  drawFilterBrewer,
  drawGrinder,
  drawUrn,
  drawWaterBoiler,
} from '../illustrations/beverage.js';
import { drawBottleCooler, drawIceMachine } from '../illustrations/refrigeration.js';
import { createExtrasOption, createSiteOptions, createSupplyOption } from '../options/commonOptions.js';

const filterKit = createExtrasOption([
  { id: 'filter-kit', label: 'Scale filter kit', priceDeltaPence: 16_500 },
]);

const espressoColor = {
  id: 'color',
  name: 'Colour',
  kind: 'select',
  choices: [
    { id: 'red', label: 'Racing red', isDefault: true },
    { id: 'black', label: 'Matt black', skuSuffix: '-BK', illustration: { color: IRON } },
    {
      id: 'sage',
      label: 'Sage green',
      priceDeltaPence: 18_000,
      skuSuffix: '-SG',
      leadTimeDays: 14,
      illustration: { color: '#86A890' },
    },
  ],
};

const coffee = [
  {
    sku: 'TOR-E2',
    title: 'Torvesco Mattina two-group espresso machine',
    priceExVatPence: 389_000,
    sizeMm: [750, 550, 520],
    weightKg: 62,
    powerKw: 3.5,
    stock: 12,
    options: [espressoColor, filterKit, ...createSiteOptions(28_000)],
    illustration: { draw: drawEspressoMachine, groupCount: 2 },
    description:
      'An 11 litre copper boiler steams two jugs while both groups pour, for cafés making up to 300 cups a day. Each group has four programmable doses and room for a 12 oz takeaway cup. Needs a 20 A supply, filtered water and a drain.',
  },
  {
    sku: 'TOR-E1',
    title: 'Torvesco Mattina one-group espresso machine',
    priceExVatPence: 214_000,
    sizeMm: [460, 530, 520],
    weightKg: 38,
    powerKw: 2.4,
    stock: 6,
    options: [filterKit, ...createSiteOptions(28_000)],
    illustration: { draw: drawEspressoMachine, groupCount: 1, color: '#E0D6BE' },
    description:
      'Proper espresso for a restaurant or pub serving up to 80 cups a day. It has the same brass group and rotary pump as the larger machines, and runs from a 13 A socket.',
  },
  {
    sku: 'TOR-E3',
    title: 'Torvesco Maestra three-group multi-boiler espresso machine',
    priceExVatPence: 798_000,
    sizeMm: [990, 570, 520],
    weightKg: 88,
    powerKw: 6.2,
    isMadeToOrder: true,
    leadTimeDays: 21,
    options: [createSupplyOption(), filterKit, ...createSiteOptions(28_000)],
    illustration: { draw: drawEspressoMachine, groupCount: 3, color: IRON },
    description:
      'Each group has its own boiler, held to half a degree, so house, guest and decaf all brew at their best. Shot timers, pre-infusion and cool-touch wands are standard.',
  },
  {
    sku: 'TOR-G64',
    title: 'Torvesco on-demand coffee grinder, 64 mm',
    priceExVatPence: 62_500,
    sizeMm: [210, 320, 580],
    weightKg: 11,
    powerKw: 0.35,
    dutyHoursPerDay: 0.5,
    stock: 20,
    illustration: { draw: drawGrinder, color: '#3A3E46' },
    description:
      'Grinds a double shot straight into the basket in six seconds. Stepless adjustment and two timed doses make dialling in quick. The hopper holds 1.2 kg.',
  },
  {
    sku: 'TOR-FB2',
    title: 'Torvesco pour-and-serve filter coffee machine',
    priceExVatPence: 23_900,
    sizeMm: [210, 390, 440],
    weightKg: 7,
    powerKw: 2.1,
    dutyHoursPerDay: 1.5,
    stock: 27,
    illustration: { draw: drawFilterBrewer },
    description:
      'Brews a 12-cup jug in six minutes while a second stays warm on top. You fill it by hand, so it goes wherever the meeting is. Two glass jugs are included.',
  },
];

const boilers = [
  {
    sku: 'AQL-WB10',
    title: 'Aqualorn autofill water boiler, 10 litres',
    priceExVatPence: 42_500,
    sizeMm: [250, 450, 590],
    weightKg: 11,
    powerKw: 3,
    stock: 33,
    options: [filterKit],
    illustration: { draw: drawWaterBoiler },
    description:
      'Plumbs into the mains and delivers 28 litres an hour, or about 150 mugs. Set the temperature to the degree for tea or coffee. Eco mode half-fills the tank in quiet spells.',
  },
  {
    sku: 'AQL-WB25',
    title: 'Aqualorn twin-tap water boiler, 25 litres',
    priceExVatPence: 84_000,
    sizeMm: [420, 500, 650],
    weightKg: 19,
    powerKw: 5.6,
    stock: 0,
    options: [createSupplyOption(), filterKit],
    illustration: { draw: drawWaterBoiler, tapCount: 2 },
    description:
      'Two people can pour at once through an interval rush, with 25 litres ready and another 56 every hour. Hard-wired, with a mains water feed.',
  },
  {
    sku: 'KES-URN20',
    title: 'Kestwick manual-fill tea urn, 20 litres',
    priceExVatPence: 8900,
    sizeMm: [330, 330, 520],
    weightKg: 4,
    powerKw: 2.5,
    stock: 71,
    illustration: { draw: drawUrn, hasTap: true },
    description:
      'About 100 cups from one fill, with no plumbing. It has a locking lid, a non-drip tap and a concealed element that cuts out if it boils dry.',
  },
];

const bottleCoolers = [
  {
    sku: 'RIM-BB2',
    title: 'Rimewell double-door back bar bottle cooler',
    priceExVatPence: 46_900,
    sizeMm: [900, 520, 900],
    weightKg: 58,
    powerKw: 0.2,
    stock: 25,
    options: [
      {
        id: 'doors',
        name: 'Doors',
        kind: 'select',
        choices: [
          { id: 'hinged', label: 'Hinged doors', isDefault: true },
          { id: 'sliding', label: 'Sliding doors', priceDeltaPence: 2000, skuSuffix: '-SL' },
        ],
      },
      ...createSiteOptions(),
    ],
    additionalCategoryIds: ['undercounter-cabinets'],
    illustration: { draw: drawBottleCooler, doorCount: 2 },
    description:
      'Shows 180 bottles under LED light behind lockable double glazing. Choose sliding doors where the space behind the bar is narrow.',
  },
  {
    sku: 'RIM-BB1',
    title: 'Rimewell single-door back bar bottle cooler',
    priceExVatPence: 35_500,
    sizeMm: [600, 520, 900],
    weightKg: 43,
    powerKw: 0.15,
    stock: 19,
    options: createSiteOptions(),
    additionalCategoryIds: ['undercounter-cabinets'],
    illustration: { draw: drawBottleCooler, doorCount: 1 },
    description:
      'Fits 110 bottles into the last gap behind the bar. The door closes itself, and the light has its own switch for after hours.',
  },
  {
    sku: 'RIM-BB3S',
    title: 'Rimewell triple-door stainless bottle cooler',
    priceExVatPence: 78_500,
    sizeMm: [1350, 520, 900],
    weightKg: 81,
    powerKw: 0.28,
    stock: 5,
    options: createSiteOptions(),
    illustration: { draw: drawBottleCooler, doorCount: 3, color: STEEL },
    description:
      'Room for 290 bottles, with fan cooling that brings a warm delivery down before the evening trade. The shelves adjust to stand wine upright.',
  },
];

const iceMachines = [
  {
    sku: 'ISB-IM30',
    title: 'Isbrekk ice machine, 30 kg a day',
    priceExVatPence: 89_500,
    sizeMm: [500, 580, 800],
    weightKg: 42,
    powerKw: 0.35,
    stock: 13,
    options: [filterKit, ...createSiteOptions(18_000)],
    illustration: { draw: drawIceMachine },
    description:
      'Sprays water upwards to make clear, slow-melting cubes, and stores 15 kg in an insulated bin. Enough for a 60-seat restaurant. Needs a cold feed and a drain below its outlet.',
  },
  {
    sku: 'RIM-IM18',
    title: 'Rimewell compact ice maker, 18 kg a day',
    priceExVatPence: 45_900,
    sizeMm: [380, 480, 620],
    weightKg: 26,
    powerKw: 0.24,
    stock: 2,
    options: [filterKit],
    illustration: { draw: drawIceMachine, color: WHITE },
    description:
      'A mains-fed cuber for iced coffees and soft drinks, small enough for a worktop. It stops by itself when the 4 kg bin is full.',
  },
];

export const coffeeAndBar = {
  id: 'coffee-bar',
  name: 'Coffee & bar',
  coverSku: 'TOR-E2',
  subcategories: [
    { id: 'coffee-machines', name: 'Coffee machines', guide: 'coffee', dutyHoursPerDay: 3, products: coffee },
    {
      id: 'water-boilers',
      name: 'Water boilers',
      guide: 'waterBoiler',
      dutyHoursPerDay: 2,
      products: boilers,
    },
    {
      id: 'bottle-coolers',
      name: 'Bottle coolers',
      guide: 'refrigeration',
      dutyHoursPerDay: 10,
      products: bottleCoolers,
    },
    {
      id: 'ice-machines',
      name: 'Ice machines',
      guide: 'iceMachine',
      dutyHoursPerDay: 14,
      products: iceMachines,
    },
  ],
};
