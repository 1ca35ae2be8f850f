import { assignSteps, createSupplyOption, singlePhaseSupply, threePhaseSupply } from './commonOptions.js';
import {
  createModule,
  suiteBase,
  suiteFittings,
  suiteInstallation,
  suiteLayout,
  waterRequirement,
  waterSupply,
} from './suiteOptions.js';

const MAX_SINGLE_PHASE_MODULE_KW = 6;

const hobs = [
  createModule('two-zone', 'Two-zone induction hob', 400, 0, ['induction'], { powerKwDelta: 6 }),
  createModule('four-zone', 'Four-zone induction hob', 800, 265_000, ['induction'], { powerKwDelta: 14 }),
  createModule('induction-range', 'Four zones on a fan oven', 800, 412_000, ['induction', 'oven'], {
    powerKwDelta: 19,
  }),
];

const grills = [
  createModule('plancha', 'Chrome plancha', 400, 0, ['griddle'], { powerKwDelta: 4 }),
  createModule('wide-plancha', 'Two-zone chrome plancha', 800, 108_000, ['griddle'], { powerKwDelta: 9 }),
  createModule('chargrill', 'Electric chargrill', 800, 146_000, ['chargrill'], {
    powerKwDelta: 8,
    excludes: ['pot-rack'],
    constraintMessage: 'A chargrill needs a clear path up to the canopy.',
  }),
];

const extraModules = [
  createModule('worktop', 'Plain worktop', 400, 48_000, ['worktop']),
  createModule('fryer', 'Fryer, 14 litres', 400, 176_000, ['fryer'], { powerKwDelta: 10 }),
  createModule('pasta-boiler', 'Pasta boiler', 400, 208_000, ['pastaBoiler'], {
    powerKwDelta: 7,
    ...waterRequirement,
  }),
  createModule('bain-marie', 'Bain-marie, 1/1 GN', 400, 98_000, ['bainMarie'], { powerKwDelta: 1.2 }),
];

const limitedSinglePhaseSupply = {
  ...singlePhaseSupply,
  description: 'A 63 A circuit, enough for the compact modules.',
  excludes: [...hobs, ...grills, ...extraModules]
    .filter((module) => module.powerKwDelta > MAX_SINGLE_PHASE_MODULE_KW)
    .map((module) => module.id),
  constraintMessage: `A module over ${MAX_SINGLE_PHASE_MODULE_KW} kW needs a three-phase supply.`,
};

function createEnamelFinish(id, label, skuSuffix, color) {
  return {
    id,
    label,
    skuSuffix,
    priceDeltaPence: 92_000,
    leadTimeDays: 35,
    drawingColor: color,
    illustration: { color },
  };
}

const finish = {
  id: 'finish',
  name: 'Finish',
  kind: 'select',
  choices: [
    { id: 'navy', label: 'Navy enamel', isDefault: true, drawingColor: '#27406E' },
    {
      id: 'steel',
      label: 'Brushed steel',
      priceDeltaPence: -45_000,
      skuSuffix: '-SS',
      illustration: { color: '#BEC4CD' },
    },
    createEnamelFinish('claret', 'Claret enamel', '-CL', '#7E2233'),
    createEnamelFinish('green', 'Racing green enamel', '-RG', '#1F5340'),
  ],
};

export const electricSuiteOptions = assignSteps({
  Layout: [suiteLayout],
  'Power and water': [createSupplyOption([limitedSinglePhaseSupply, threePhaseSupply]), waterSupply],
  Hob: [{ id: 'hob', name: 'Hob module', kind: 'select', choices: hobs }],
  Grill: [{ id: 'grill', name: 'Grill module', kind: 'select', choices: grills }],
  'More modules': [{ id: 'modules', name: 'More modules', kind: 'addon', choices: extraModules }],
  Base: suiteBase,
  Finish: [finish],
  Fittings: [suiteFittings],
  Installation: suiteInstallation,
});
