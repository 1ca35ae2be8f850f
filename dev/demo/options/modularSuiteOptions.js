import {
  assignSteps,
  createSupplyOption,
  gasType,
  plugSupply,
  singlePhaseSupply,
  threePhaseSupply,
} from './commonOptions.js';
import {
  createModule,
  suiteBase,
  suiteFittings,
  suiteInstallation,
  suiteLayout,
  waterRequirement,
  waterSupply,
} from './suiteOptions.js';

const threePhaseRequirement = {
  requiresAnyOf: ['three-phase'],
  constraintMessage: 'This module needs a three-phase supply.',
};

const ranges = [
  createModule('four-burner', 'Four burners on a gas oven', 800, 0, ['burners', 'oven'], { gasKwDelta: 36 }),
  createModule('six-burner', 'Six burners on a gas oven', 1200, 124_000, ['burners', 'oven'], {
    gasKwDelta: 50,
  }),
  createModule('solid-top', 'Solid top on a gas oven', 800, 86_000, ['solidTop', 'oven'], { gasKwDelta: 20 }),
  createModule('induction', 'Four-zone induction hob', 800, 395_000, ['induction'], {
    powerKwDelta: 14,
    ...threePhaseRequirement,
  }),
];

const grills = [
  createModule('gas-griddle', 'Gas griddle', 800, 0, ['griddle'], { gasKwDelta: 14 }),
  createModule('chargrill', 'Gas chargrill', 800, 48_000, ['chargrill'], {
    gasKwDelta: 22,
    excludes: ['pot-rack'],
    constraintMessage: 'Nothing can hang above the flames of a chargrill.',
  }),
  createModule('chrome-griddle', 'Electric chrome griddle', 800, 72_000, ['griddle'], {
    powerKwDelta: 12,
    ...threePhaseRequirement,
  }),
];

const fryers = [
  createModule('gas-fryer', 'Gas fryer, 18 litres', 400, 214_000, ['fryer'], { gasKwDelta: 18 }),
  createModule('twin-fryer', 'Twin gas fryer, 2 × 18 litres', 800, 386_000, ['fryer'], { gasKwDelta: 36 }),
  createModule('electric-fryer', 'Electric fryer, 18 litres', 400, 198_000, ['fryer'], {
    powerKwDelta: 14,
    ...threePhaseRequirement,
  }),
];

const extraModules = [
  createModule('worktop', 'Plain worktop', 400, 54_000, ['worktop']),
  createModule('bain-marie', 'Bain-marie, 1/1 GN', 400, 112_000, ['bainMarie'], { powerKwDelta: 1.5 }),
  createModule('pasta-boiler', 'Gas pasta boiler', 400, 248_000, ['pastaBoiler'], {
    gasKwDelta: 14,
    ...waterRequirement,
  }),
  createModule('bratt-pan', 'Gas bratt pan, 80 litres', 800, 564_000, ['brattPan'], {
    gasKwDelta: 20,
    leadTimeDays: 42,
    ...waterRequirement,
  }),
];

const noGas = {
  id: 'no-gas',
  label: 'No gas supply',
  description: 'An all-electric suite.',
  skuSuffix: '-E',
  excludes: [...ranges, ...grills, ...fryers, ...extraModules]
    .filter((module) => module.gasKwDelta)
    .map((module) => module.id),
  constraintMessage: 'You told us this kitchen has no gas.',
};

const limitedPlugSupply = {
  ...plugSupply,
  excludes: ['salamander'],
  constraintMessage: 'A suite with a salamander draws too much for a plug.',
};

// Indirect conflicts: the salamander needs the pot rack, which excludes the chargrill;
// the pasta boiler needs plumbing, which excludes castors.
export const modularSuiteOptions = assignSteps({
  Layout: [suiteLayout],
  Gas: [{ ...gasType, choices: [...gasType.choices, noGas] }],
  'Power and water': [
    createSupplyOption([limitedPlugSupply, singlePhaseSupply, threePhaseSupply]),
    waterSupply,
  ],
  Range: [{ id: 'range', name: 'Range module', kind: 'select', choices: ranges }],
  Grill: [{ id: 'grill', name: 'Grill module', kind: 'select', choices: grills }],
  Fryer: [{ id: 'fryer', name: 'Fryer module', kind: 'select', isRequired: false, choices: fryers }],
  'More modules': [{ id: 'modules', name: 'More modules', kind: 'addon', choices: extraModules }],
  Base: suiteBase,
  Fittings: [suiteFittings],
  Installation: suiteInstallation,
});
