/** Options that many products share. A choice's `illustration` overrides parameters of the product's illustration. */

export const gasType = {
  id: 'gas',
  name: 'Gas type',
  kind: 'select',
  helpText: 'A kitchen with a gas meter uses natural gas. One that runs from bottles or a tank uses LPG.',
  choices: [
    {
      id: 'natural',
      label: 'Natural gas',
      description: 'G20 mains gas at 20 mbar.',
      skuSuffix: '-N',
      gasType: 'natural',
    },
    {
      id: 'lpg',
      label: 'LPG',
      description: 'G31 propane at 37 mbar, which is not for use in basements.',
      priceDeltaPence: 6000,
      skuSuffix: '-P',
      gasType: 'lpg',
    },
  ],
};

export const plugSupply = {
  id: 'plug',
  label: '13 A plug',
  description: 'An ordinary socket, good for about 3 kW.',
  skuSuffix: '-13A',
  electricalSupply: 'plug',
};
export const singlePhaseSupply = {
  id: 'single-phase',
  label: '230 V single phase',
  description: 'Hard-wired to its own isolator.',
  skuSuffix: '-1PH',
  electricalSupply: 'singlePhase',
};
export const threePhaseSupply = {
  id: 'three-phase',
  label: '400 V three phase',
  description: 'Hard-wired, for the heaviest loads.',
  priceDeltaPence: 9500,
  skuSuffix: '-3PH',
  electricalSupply: 'threePhase',
};

export function createSupplyOption(choices = [singlePhaseSupply, threePhaseSupply]) {
  const helpText = 'Your electrician can tell you which supply reaches the spot.';
  return { id: 'supply', name: 'Electrical supply', kind: 'select', helpText, choices };
}

export const rangeBase = {
  id: 'base',
  name: 'Base',
  kind: 'select',
  choices: [
    { id: 'legs', label: 'Adjustable legs', isDefault: true },
    {
      id: 'castors',
      label: 'Castors',
      priceDeltaPence: 7500,
      skuSuffix: '-C',
      illustration: { base: 'castors' },
    },
  ],
};

export function createExtrasOption(choices) {
  return { id: 'extras', name: 'Extras', kind: 'addon', choices };
}

export const doorHinge = {
  id: 'hinge',
  name: 'Door hinge',
  kind: 'select',
  helpText: 'As you face the cabinet.',
  choices: [
    { id: 'right-hinge', label: 'Right hinge', isDefault: true },
    { id: 'left-hinge', label: 'Left hinge', priceDeltaPence: 4500, skuSuffix: '-LH', leadTimeDays: 3 },
  ],
};

export function createStandOption(priceDeltaPence) {
  return {
    id: 'mounting',
    name: 'Stand',
    kind: 'select',
    choices: [
      { id: 'no-stand', label: 'No stand', isDefault: true },
      {
        id: 'stand',
        label: 'Stainless steel stand',
        priceDeltaPence,
        skuSuffix: '-ST',
        illustration: { hasStand: true },
      },
    ],
  };
}

export function createWarrantyOption(priceDeltaPence) {
  return {
    id: 'warranty',
    name: 'Warranty',
    kind: 'select',
    choices: [
      { id: 'two-years', label: '2 years, parts and labour', warrantyMonths: 24, isDefault: true },
      { id: 'three-years', label: '3 years, parts and labour', warrantyMonths: 36, priceDeltaPence },
    ],
  };
}

export const assetTag = {
  id: 'asset-tag',
  name: 'Engraved asset tag',
  kind: 'text',
  helpText: 'Your own reference, engraved on a steel plate beside the rating plate.',
  maxLength: 24,
  priceDeltaPence: 1200,
};

/** Returns the placement and removal options. Installation is offered only with an `installationPence`. */
export function createSiteOptions(installationPence) {
  const onSiteChoices = [
    {
      id: 'position',
      label: 'Unpack and position',
      description: 'Ground floor only, with the packaging taken away.',
      priceDeltaPence: 8500,
    },
    {
      id: 'install',
      label: 'Install and commission',
      description: 'Positioned, connected to services within 1 m, and tested.',
      priceDeltaPence: installationPence,
      leadTimeDays: 5,
    },
  ]
    .filter((choice) => choice.priceDeltaPence)
    .map((choice) => ({ ...choice, isDeliveryOnly: true }));
  const removal = {
    id: 'remove-old',
    label: 'Take away the old unit',
    priceDeltaPence: 9500,
    isDeliveryOnly: true,
    requiresAnyOf: onSiteChoices.map((choice) => choice.id),
    constraintMessage: 'We can take the old one when we bring the new one inside.',
  };
  return [
    {
      id: 'placement',
      name: 'Placement',
      kind: 'select',
      choices: [{ id: 'kerbside', label: 'Kerbside or collection', isDefault: true }, ...onSiteChoices],
    },
    { id: 'removal', name: 'Recycling', kind: 'addon', choices: [removal] },
  ];
}

/** Flattens `{ stepTitle: options }` into options that carry their configurator step. */
export function assignSteps(optionsByStepTitle) {
  return Object.entries(optionsByStepTitle).flatMap(([stepTitle, options]) =>
    options.map((option) => ({ ...option, stepTitle })),
  );
}
