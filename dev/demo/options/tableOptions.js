import { assetTag, assignSteps } from './commonOptions.js';

const measurement = { kind: 'number', isRequired: true, unit: 'mm' };

// Indirect conflict: the tap needs the inset bowl, which excludes castors.
export const tableOptions = assignSteps({
  Size: [
    {
      ...measurement,
      id: 'width',
      name: 'Width',
      dimension: 'w',
      min: 600,
      max: 2400,
      step: 10,
      pricePerStepPence: 140,
      helpText: 'Allow 10 mm of clearance between walls.',
    },
    {
      ...measurement,
      id: 'depth',
      name: 'Depth',
      dimension: 'd',
      min: 500,
      max: 900,
      step: 50,
      pricePerStepPence: 1200,
    },
    {
      ...measurement,
      id: 'height',
      name: 'Height',
      dimension: 'h',
      min: 750,
      max: 1000,
      step: 10,
      pricePerStepPence: 60,
      helpText: 'Most kitchens work at 900 mm.',
    },
  ],
  Worktop: [
    {
      id: 'grade',
      name: 'Steel grade',
      kind: 'select',
      choices: [
        { id: 'grade-430', label: '430 grade, 1.2 mm', description: 'For dry preparation.', isDefault: true },
        {
          id: 'grade-304',
          label: '304 grade, 1.5 mm',
          description: 'For wet areas, salt and acids.',
          priceDeltaPence: 8500,
          skuSuffix: '-304',
        },
      ],
    },
    {
      id: 'edge',
      name: 'Back edge',
      kind: 'select',
      choices: [
        { id: 'upstand', label: 'Wall table with upstand', isDefault: true, drawingParts: ['splashback'] },
        { id: 'flat', label: 'Centre table, flat', skuSuffix: '-CT', illustration: { hasUpstand: false } },
      ],
    },
  ],
  Frame: [
    {
      id: 'base',
      name: 'Base',
      kind: 'select',
      choices: [
        { id: 'legs', label: 'Adjustable feet', isDefault: true, drawingParts: ['legs'] },
        {
          id: 'castors',
          label: 'Braked castors',
          priceDeltaPence: 4800,
          skuSuffix: '-C',
          drawingParts: ['castors'],
          excludes: ['bowl'],
          constraintMessage: "A plumbed-in table can't have castors.",
        },
      ],
    },
    {
      id: 'underneath',
      name: 'Underneath',
      kind: 'select',
      choices: [
        { id: 'undershelf', label: 'Undershelf', isDefault: true, drawingParts: ['undershelf'] },
        { id: 'void', label: 'Open for an appliance', priceDeltaPence: -2500, skuSuffix: '-V' },
      ],
    },
  ],
  Fittings: [
    {
      id: 'fittings',
      name: 'Fittings',
      kind: 'addon',
      choices: [
        {
          id: 'drawer',
          label: '1/1 GN drawer',
          priceDeltaPence: 9500,
          drawingParts: ['drawers'],
          excludes: ['void'],
          constraintMessage: 'A drawer would block the appliance space.',
        },
        { id: 'overshelf', label: 'Overshelf', priceDeltaPence: 11_000, drawingParts: ['shelf'] },
        { id: 'bowl', label: 'Inset bowl, 300 mm', priceDeltaPence: 13_500, leadTimeDays: 15 },
        {
          id: 'tap',
          label: 'Lever mixer tap',
          priceDeltaPence: 7200,
          drawingParts: ['tap'],
          requiresAnyOf: ['bowl'],
          constraintMessage: 'A tap needs a bowl under it.',
        },
      ],
    },
    assetTag,
  ],
});
