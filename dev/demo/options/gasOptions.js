import {
  assetTag,
  createExtrasOption,
  createSiteOptions,
  createWarrantyOption,
  gasType,
  rangeBase,
} from './commonOptions.js';

export const gasFittingSet = {
  id: 'gas-fitting',
  name: 'Gas fitting',
  options: [
    {
      id: 'gas-fitting',
      name: 'Gas connection',
      kind: 'addon',
      choices: [{ id: 'gas-hose', label: 'Gas hose with restraint, 1.25 m', productSku: 'STM-GH125' }],
    },
  ],
};

const gasInstallationSet = {
  id: 'gas-installation',
  name: 'Gas installation',
  options: createSiteOptions(32_500),
};

const rangeAftercareSet = {
  id: 'range-aftercare',
  name: 'Range aftercare',
  options: [createWarrantyOption(19_500), assetTag],
};

const plinth = {
  id: 'plinth',
  label: 'Plinth',
  priceDeltaPence: 14_000,
  skuSuffix: '-PL',
  illustration: { base: 'plinth' },
};

// Indirect conflict: the plate shelf needs the splashback, which excludes castors.
const rangeOptions = [
  gasType,
  { ...rangeBase, choices: [...rangeBase.choices, plinth] },
  createExtrasOption([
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
];

/** Each of these holds the `options` and `optionSets` fields of a kind of gas appliance. */
export const countertopGasOptions = { options: [gasType], optionSets: [gasFittingSet] };
export const floorGasOptions = {
  options: [gasType, rangeBase],
  optionSets: [gasFittingSet, gasInstallationSet],
};
export const gasRangeOptions = {
  options: rangeOptions,
  optionSets: [gasFittingSet, gasInstallationSet, rangeAftercareSet],
};
