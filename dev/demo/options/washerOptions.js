import {
  assetTag,
  createSiteOptions,
  createStandOption,
  createSupplyOption,
  createWarrantyOption,
  plugSupply,
  singlePhaseSupply,
  threePhaseSupply,
} from './commonOptions.js';

const drain = {
  id: 'drain',
  name: 'Drain',
  kind: 'select',
  helpText: "You need a pump if your waste pipe is higher than the machine's outlet.",
  choices: [
    { id: 'gravity', label: 'Gravity drain', isDefault: true },
    { id: 'drain-pump', label: 'Drain pump', priceDeltaPence: 12_000, skuSuffix: '-DP' },
  ],
};

const softener = {
  id: 'softener',
  name: 'Water softener',
  kind: 'select',
  helpText: 'The warranty does not cover limescale damage.',
  choices: [
    { id: 'no-softener', label: 'No softener', isDefault: true },
    { id: 'external-softener', label: 'External softener, 12 litre', productSku: 'AQL-WS12' },
    {
      id: 'integral-softener',
      label: 'Integral softener',
      description: 'Fitted at the factory.',
      priceDeltaPence: 32_000,
      skuSuffix: '-WS',
      leadTimeDays: 10,
    },
  ],
};

export const washerOptions = [drain, softener, ...createSiteOptions(22_500)];

// Indirect conflict: heat recovery needs the 6 kW boiler, which excludes the 13 A plug.
export const dishwasherOptions = [
  createSupplyOption([plugSupply, singlePhaseSupply, threePhaseSupply]),
  {
    id: 'boiler',
    name: 'Rinse boiler',
    kind: 'select',
    choices: [
      { id: 'standard-boiler', label: 'Standard, 20 racks an hour', isDefault: true },
      {
        id: 'fast-boiler',
        label: 'Fast 6 kW, 40 racks an hour',
        priceDeltaPence: 18_000,
        powerKwDelta: 3.7,
        skuSuffix: '-FB',
        excludes: ['plug'],
        constraintMessage: 'The fast boiler draws too much for a plug.',
      },
    ],
  },
  drain,
  softener,
  createStandOption(18_500),
  {
    id: 'extras',
    name: 'Extras',
    kind: 'addon',
    choices: [
      {
        id: 'heat-recovery',
        label: 'Steam heat recovery',
        priceDeltaPence: 54_000,
        skuSuffix: '-HR',
        leadTimeDays: 10,
        requiresAnyOf: ['fast-boiler'],
        constraintMessage: 'Heat recovery fills from the cold main, so it needs the fast boiler.',
      },
      { id: 'rack-set', label: 'Two extra plate racks', priceDeltaPence: 4200 },
      { id: 'detergent', label: 'Detergent, 5 litres', productSku: 'AQL-DT5' },
      { id: 'rinse-aid', label: 'Rinse aid, 5 litres', productSku: 'AQL-RA5' },
    ],
  },
  ...createSiteOptions(22_500),
  createWarrantyOption(17_500),
  assetTag,
];
