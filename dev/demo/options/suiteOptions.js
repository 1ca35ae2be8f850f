import { assetTag, createSiteOptions, createWarrantyOption } from './commonOptions.js';

/** Steps that both cooking suites share. */

export const suiteLayout = {
  id: 'layout',
  name: 'Layout',
  kind: 'select',
  choices: [
    {
      id: 'wall',
      label: 'Against a wall',
      description: 'One run, with services from behind.',
      skuSuffix: '-W',
    },
    {
      id: 'island',
      label: 'Island',
      description: 'Finished on every side, with services from the floor.',
      priceDeltaPence: 78_000,
      skuSuffix: '-I',
    },
  ],
};

export const waterSupply = {
  id: 'water',
  name: 'Water supply',
  kind: 'select',
  choices: [
    { id: 'no-water', label: 'No water supply' },
    {
      id: 'plumbed',
      label: 'Cold feed and drain',
      description: 'For a pasta boiler, bratt pan or tap.',
      priceDeltaPence: 18_000,
      excludes: ['castors'],
      constraintMessage: "A plumbed-in suite can't have castors.",
    },
  ],
};

export const waterRequirement = {
  requiresAnyOf: ['plumbed'],
  constraintMessage: 'This fills from a cold feed and empties into a drain.',
};

export const suiteBase = [
  {
    id: 'base',
    name: 'Base',
    kind: 'select',
    choices: [
      { id: 'legs', label: 'Adjustable legs', isDefault: true, drawingParts: ['legs'] },
      {
        id: 'castors',
        label: 'Castors',
        description: 'Rolls out for cleaning.',
        priceDeltaPence: 38_000,
        skuSuffix: '-C',
        drawingParts: ['castors'],
      },
      {
        id: 'plinth',
        label: 'Plinth',
        description: 'Sealed to the floor, so nothing gets underneath.',
        priceDeltaPence: 56_000,
        skuSuffix: '-PL',
        drawingParts: ['plinth'],
      },
    ],
  },
  {
    id: 'storage',
    name: 'Storage',
    kind: 'select',
    choices: [
      { id: 'open', label: 'Open shelves', isDefault: true },
      { id: 'doors', label: 'Cupboard doors', priceDeltaPence: 42_000, drawingParts: ['doors'] },
      { id: 'drawers', label: '1/1 GN drawers', priceDeltaPence: 86_000, drawingParts: ['drawers'] },
    ],
  },
];

export const suiteFittings = {
  id: 'fittings',
  name: 'Fittings',
  kind: 'addon',
  choices: [
    {
      id: 'splashback',
      label: 'Wall splashback',
      priceDeltaPence: 39_000,
      drawingParts: ['splashback'],
      excludes: ['island'],
      constraintMessage: 'A splashback needs a wall behind it.',
    },
    { id: 'pot-rack', label: 'Overhead pot rack', priceDeltaPence: 64_000, drawingParts: ['shelf'] },
    {
      id: 'salamander',
      label: 'Salamander, 2.8 kW',
      priceDeltaPence: 118_000,
      powerKwDelta: 2.8,
      drawingParts: ['salamander'],
      requiresAnyOf: ['pot-rack'],
      constraintMessage: 'The salamander mounts on the pot rack.',
    },
    { id: 'handrail', label: 'Front handrail', priceDeltaPence: 29_000, drawingParts: ['handrail'] },
    {
      id: 'tap',
      label: 'Pot-filler tap',
      priceDeltaPence: 34_000,
      drawingParts: ['tap'],
      requiresAnyOf: ['plumbed'],
      constraintMessage: 'The tap needs a cold feed.',
    },
    {
      id: 'end-panels',
      label: 'Insulated end panels',
      priceDeltaPence: 36_000,
      widthDeltaMm: 80,
      drawingParts: ['endPanels'],
    },
  ],
};

export const suiteInstallation = [...createSiteOptions(145_000), createWarrantyOption(89_000), assetTag];

/** Returns a choice that adds a module `widthMm` wide. `fields` holds its load and rules. */
export function createModule(id, label, widthMm, priceDeltaPence, drawingParts, fields) {
  return { id, label, widthDeltaMm: widthMm, priceDeltaPence, drawingParts, ...fields };
}
