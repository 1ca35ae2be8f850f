import { createMillimetreRule } from '../../platform/fieldRules.js';

export const validateWallLength = createMillimetreRule({
  noun: 'length',
  minMm: 300,
  maxMm: 50_000,
  example: '2.4 metres is 2400.',
});
