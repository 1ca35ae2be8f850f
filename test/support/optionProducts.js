/** Product fields for `createProduct` that cover each kind of option and rule. */

const createSelect = (id, name, choices, fields) => ({ id, name, kind: 'select', choices, ...fields });
const createAddon = (id, name, choices, fields) => ({ id, name, kind: 'addon', choices, ...fields });

/** Heat recovery needs the fast boiler, which excludes the plug: an indirect conflict. */
export const DISHWASHER = {
  title: 'Test dishwasher',
  priceExVatPence: 200_000,
  dimensionsMm: { w: 580, d: 610, h: 830 },
  powerKw: 2.9,
  dutyHoursPerDay: 3,
  options: [
    createSelect('supply', 'Electrical supply', [
      {
        id: 'plug',
        label: '13 A plug',
        skuSuffix: '-13',
        excludes: ['fast'],
        constraintMessage: 'The fast boiler draws too much for a plug.',
      },
      { id: 'three-phase', label: 'Three phase', skuSuffix: '-3P', priceDeltaPence: 15_000 },
    ]),
    createSelect('boiler', 'Rinse boiler', [
      { id: 'standard', label: 'Standard boiler', isDefault: true },
      { id: 'fast', label: 'Fast boiler', priceDeltaPence: 22_000, powerKwDelta: 3.7, leadTimeDays: 5 },
    ]),
    createAddon('extras', 'Extras', [
      { id: 'pump', label: 'Drain pump', priceDeltaPence: 12_000, skuSuffix: '-DP' },
      { id: 'recovery', label: 'Heat recovery', priceDeltaPence: 40_000, requiresAnyOf: ['fast'] },
    ]),
    { id: 'tag', name: 'Asset tag', kind: 'text', maxLength: 12, priceDeltaPence: 1500 },
  ],
};

export const TABLE = {
  title: 'Test table',
  priceExVatPence: 20_000,
  dimensionsMm: { w: 600, d: 650, h: 900 },
  isMadeToOrder: true,
  options: [
    {
      id: 'width',
      name: 'Width',
      kind: 'number',
      isRequired: true,
      min: 600,
      max: 2400,
      step: 50,
      unit: 'mm',
      pricePerStepPence: 700,
      dimension: 'w',
    },
  ],
};

export const SUITE = {
  title: 'Test suite',
  priceExVatPence: 100_000,
  dimensionsMm: { w: 0, d: 900, h: 900 },
  powerKw: 0,
  gasKw: 0,
  configurable: true,
  isMadeToOrder: true,
  options: [
    createSelect(
      'gas',
      'Gas type',
      [
        { id: 'natural', label: 'Natural gas', skuSuffix: '-N' },
        { id: 'lpg', label: 'LPG', skuSuffix: '-P', priceDeltaPence: 6000 },
        {
          id: 'no-gas',
          label: 'No gas supply',
          excludes: ['burners'],
          constraintMessage: 'You told us this kitchen has no gas.',
        },
      ],
      { stepTitle: 'Services' },
    ),
    createSelect(
      'hob',
      'Hob',
      [
        {
          id: 'burners',
          label: 'Four burners',
          priceDeltaPence: 250_000,
          widthDeltaMm: 800,
          gasKwDelta: 28,
          drawingParts: ['burners', 'oven'],
        },
        {
          id: 'induction',
          label: 'Induction hob',
          priceDeltaPence: 500_000,
          widthDeltaMm: 800,
          powerKwDelta: 14,
          drawingParts: ['induction'],
        },
      ],
      { stepTitle: 'Modules' },
    ),
    createAddon(
      'modules',
      'More modules',
      [
        {
          id: 'fryer',
          label: 'Electric fryer',
          priceDeltaPence: 150_000,
          widthDeltaMm: 400,
          powerKwDelta: 9,
          drawingParts: ['fryer'],
        },
      ],
      { stepTitle: 'Modules' },
    ),
    createSelect('base', 'Base', [
      { id: 'legs', label: 'Legs', isDefault: true },
      { id: 'castors', label: 'Castors', priceDeltaPence: 7500, drawingParts: ['castors'] },
    ]),
  ],
};

/** Returns the selections of `choiceIds` in `product`. */
export function selectChoices(product, ...choiceIds) {
  return choiceIds.map((choiceId) => ({
    optionId: product.options.find(({ choices }) => choices?.some(({ id }) => id === choiceId)).id,
    choiceId,
  }));
}

export function withdrawChoice(options, choiceId) {
  return options.map((option) => ({
    ...option,
    choices: option.choices?.filter(({ id }) => id !== choiceId),
  }));
}
