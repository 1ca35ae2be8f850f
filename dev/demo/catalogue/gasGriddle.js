import { drawCountertopUnit } from '../illustrations/ranges.js';
import { gasType } from '../options/commonOptions.js';
import { gasFittingSet } from '../options/gasOptions.js';

const MODELS = {
  600: { sizeMm: [600, 620, 330], weightKg: 52, gasKw: 11, illustration: { knobCount: 2 } },
  900: { sizeMm: [900, 620, 330], weightKg: 76, gasKw: 16.5, illustration: { knobCount: 3 } },
  1200: { sizeMm: [1200, 620, 330], weightKg: 101, gasKw: 22, illustration: { knobCount: 4 } },
};

function createVariant(sku, widthMm, gasChoiceId, priceExVatPence, stockFields) {
  return {
    sku,
    choiceIds: [`width-${widthMm}`, gasChoiceId],
    priceExVatPence,
    ...MODELS[widthMm],
    ...stockFields,
  };
}

const plateWidth = {
  id: 'width',
  name: 'Plate width',
  kind: 'select',
  choices: Object.keys(MODELS).map((widthMm) => ({ id: `width-${widthMm}`, label: `${widthMm} mm` })),
};

/** A family of two options with every stock state. There is no 1200 mm model for LPG. */
export const gasGriddle = {
  ...MODELS[600],
  sku: 'BRZ-GG',
  title: 'Brazewell heavy-duty gas griddle',
  priceExVatPence: 118_000,
  options: [plateWidth, gasType],
  optionSets: [gasFittingSet],
  variants: [
    createVariant('BRZ-GG6300', 600, 'natural', 118_000, { stock: 9 }),
    createVariant('BRZ-GG6301', 600, 'lpg', 123_500, { stock: 1 }),
    createVariant('BRZ-GG9300', 900, 'natural', 164_000, { stock: 4 }),
    createVariant('BRZ-GG9301', 900, 'lpg', 159_900, { stock: 0, backorderDays: 7 }),
    createVariant('BRZ-GG12300', 1200, 'natural', 212_000, {
      stock: 0,
      depotStock: { leeds: 1, glasgow: 2 },
    }),
  ],
  illustration: { draw: drawCountertopUnit, top: 'griddle', knobCount: 2 },
  description:
    'A 15 mm steel plate keeps its heat when a full batch of cold burgers lands on it. There is a burner and a thermostat for every 300 mm, and it needs no electricity.',
};
