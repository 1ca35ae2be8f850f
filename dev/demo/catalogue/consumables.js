import { drawGasHose, drawJerrycan, drawTub } from '../illustrations/consumables.js';

export const gasFittings = [
  {
    sku: 'STM-GH125',
    title: 'Stellmoor gas hose with restraint, 1.25 m',
    priceExVatPence: 4500,
    weightKg: 1.6,
    stock: 120,
    illustration: { draw: drawGasHose },
    description:
      'A flexible catering hose for natural gas or LPG, with a wipe-clean cover and a quick-release coupling. The restraint stops an appliance being pulled further than the hose can reach.',
  },
];

export const chemicals = [
  {
    sku: 'AQL-DT5',
    title: 'Aqualorn dishwasher detergent, 5 litres',
    priceExVatPence: 1950,
    sizeMm: [190, 130, 290],
    weightKg: 6,
    stock: 240,
    illustration: { draw: drawJerrycan, color: '#C8451F', label: 'DETERGENT' },
    description:
      'A liquid for automatic dosing that lifts grease, starch and tea stains. One can lasts about 600 racks. Not for aluminium.',
  },
  {
    sku: 'AQL-RA5',
    title: 'Aqualorn rinse aid, 5 litres',
    priceExVatPence: 1650,
    sizeMm: [190, 130, 290],
    weightKg: 5.3,
    stock: 0,
    backorderDays: 3,
    illustration: { draw: drawJerrycan, color: '#2F7FE0', label: 'RINSE AID' },
    description:
      'Makes the final rinse run off in a sheet, so plates and glasses dry in a minute without spots.',
  },
  {
    sku: 'AQL-GS10',
    title: 'Aqualorn granular softener salt, 10 kg',
    priceExVatPence: 975,
    sizeMm: [270, 200, 230],
    weightKg: 10.4,
    stock: 160,
    additionalCategoryIds: ['water-treatment'],
    illustration: { draw: drawTub, color: '#12837C', label: 'SALT' },
    description:
      'Regenerates a manual or integral water softener. A tub is enough for six refills of a 12 litre vessel.',
  },
  {
    sku: 'CAL-CT100',
    title: 'Calvetto combi oven cleaning tablets, tub of 100',
    priceExVatPence: 6200,
    sizeMm: [230, 180, 210],
    weightKg: 6.2,
    stock: 55,
    illustration: { draw: drawTub, color: '#46546A', label: 'CLEANER' },
    description:
      'Wrapped tablets for the automatic wash of a Vapora oven. Use one for a light day and three after roasting.',
  },
];
