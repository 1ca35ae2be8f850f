import {
  assetTag,
  assignSteps,
  createSiteOptions,
  createStandOption,
  createSupplyOption,
  createWarrantyOption,
  doorHinge,
} from './commonOptions.js';

// Indirect conflict: automatic descaling needs the steam generator, which needs three phase.
export const combiOptions = assignSteps({
  Power: [createSupplyOption()],
  Steam: [
    {
      id: 'steam',
      name: 'Steam system',
      kind: 'select',
      choices: [
        {
          id: 'injection',
          label: 'Direct injection',
          description: 'Suits roasting, baking and regeneration.',
          isDefault: true,
        },
        {
          id: 'generator',
          label: 'Steam generator',
          description: 'Denser steam for fish, rice and vegetables.',
          priceDeltaPence: 89_000,
          powerKwDelta: 4,
          skuSuffix: '-SG',
          requiresAnyOf: ['three-phase'],
          constraintMessage: 'The steam generator needs a three-phase supply.',
        },
      ],
    },
    {
      id: 'water',
      name: 'Water treatment',
      kind: 'select',
      isRequired: false,
      helpText: 'The warranty does not cover limescale damage.',
      choices: [
        { id: 'cartridge', label: 'Cartridge filter', productSku: 'AQL-WF60' },
        {
          id: 'reverse-osmosis',
          label: 'Reverse osmosis unit',
          description: 'For very hard water.',
          priceDeltaPence: 96_000,
        },
      ],
    },
  ],
  Cleaning: [
    {
      id: 'cleaning',
      name: 'Cleaning',
      kind: 'select',
      choices: [
        { id: 'hand-shower', label: 'Hand shower', isDefault: true },
        {
          id: 'auto-wash',
          label: 'Automatic wash',
          description: 'Four overnight programmes.',
          priceDeltaPence: 52_000,
          skuSuffix: '-AW',
        },
        {
          id: 'auto-descale',
          label: 'Automatic wash and descale',
          priceDeltaPence: 74_000,
          skuSuffix: '-AD',
          requiresAnyOf: ['generator'],
          constraintMessage: 'Only the steam generator can descale itself.',
        },
      ],
    },
  ],
  'Door and stand': [doorHinge, createStandOption(46_000)],
  Accessories: [
    {
      id: 'accessories',
      name: 'Accessories',
      kind: 'addon',
      choices: [
        { id: 'core-probe', label: 'Four-point core probe', productSku: 'CAL-SP-CP4' },
        {
          id: 'hood',
          label: 'Condensing hood',
          description: 'For use away from a canopy.',
          priceDeltaPence: 168_000,
          powerKwDelta: 0.2,
          leadTimeDays: 14,
        },
        {
          id: 'smoker',
          label: 'Smoker box',
          priceDeltaPence: 34_000,
          excludes: ['hood'],
          constraintMessage: 'A condensing hood removes steam, but not smoke.',
        },
        {
          id: 'stand-castors',
          label: 'Castors for the stand',
          priceDeltaPence: 11_000,
          requiresAnyOf: ['stand'],
          constraintMessage: 'The castors fit the stand, not the oven.',
        },
        { id: 'tray-pack', label: 'Six 1/1 GN pans, 65 mm deep', productSku: 'STM-GN11-65', productQty: 6 },
        {
          id: 'tablets',
          label: 'Cleaning tablets, tub of 100',
          productSku: 'CAL-CT100',
          requiresAnyOf: ['auto-wash', 'auto-descale'],
          constraintMessage: 'The tablets are for the automatic wash.',
        },
      ],
    },
  ],
  Installation: [...createSiteOptions(69_500), createWarrantyOption(42_000), assetTag],
});
