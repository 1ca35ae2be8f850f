import {
  assetTag,
  createExtrasOption,
  createSiteOptions,
  createWarrantyOption,
  gasHose,
  gasType,
  rangeBase,
} from './commonOptions.js';

const plinth = {
  id: 'plinth',
  label: 'Plinth',
  priceDeltaPence: 14_000,
  skuSuffix: '-PL',
  illustration: { base: 'plinth' },
};

// Indirect conflict: the plate shelf needs the splashback, which excludes castors.
export const gasRangeOptions = [
  gasType,
  { ...rangeBase, choices: [...rangeBase.choices, plinth] },
  createExtrasOption([
    gasHose,
    {
      id: 'splashback',
      label: 'Wall-fixed splashback',
      priceDeltaPence: 16_500,
      excludes: ['castors'],
      constraintMessage: "A range that is fixed to the wall can't have castors.",
    },
    {
      id: 'plate-shelf',
      label: 'Plate shelf',
      priceDeltaPence: 12_000,
      requiresAnyOf: ['splashback'],
      constraintMessage: 'The plate shelf hangs on the splashback.',
    },
    { id: 'wok-ring', label: 'Cast iron wok ring', priceDeltaPence: 3800 },
  ]),
  ...createSiteOptions(32_500),
  createWarrantyOption(19_500),
  assetTag,
];
