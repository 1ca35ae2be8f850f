import { addDefaultSelections } from '../../../domain/catalogue/options/addDefaultSelections.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { checkConfiguration } from '../../../domain/catalogue/siteCheck/checkConfiguration.js';
import {
  checkSite,
  isSiteGasChoice,
  listSiteWarnings,
} from '../../../domain/catalogue/siteCheck/listSiteMismatches.js';
import { planSiteFix } from '../../../domain/catalogue/siteCheck/planSiteFix.js';
import { listDemoProductsWithChoices } from '../../support/optionDemoProducts.js';
import { assembleGriddle } from '../../support/optionFamilies.js';
import { selectChoices, TABLE } from '../../support/optionProducts.js';

const RANGE = {
  dimensionsMm: { w: 900, d: 800, h: 700 },
  gasType: 'natural',
  electricalSupply: 'singlePhase',
};
const griddle = assembleGriddle();
const suite = listDemoProductsWithChoices().find(({ sku }) => sku === 'ASH-S900');
const selectSuite = (...choiceIds) =>
  addDefaultSelections(
    suite,
    selectChoices(suite, 'wall', 'natural', 'no-water', 'gas-griddle', ...choiceIds),
  );

describe('the check', () => {
  test('names each mismatch with its line', () => {
    const site = {
      name: 'York café',
      gasType: 'lpg',
      electricalSupply: 'plug',
      doorWidthMm: 760,
      wallLengthMm: 700,
    };
    expect(listSiteWarnings([{}, { specification: RANGE }], site)).toEqual(
      Object.entries({
        gasType: 'This runs on natural gas, but York café has LPG.',
        electricalSupply: 'This needs a hard-wired single-phase supply, but York café only has 13 A sockets.',
        doorWidth: 'This is 800 mm across at its narrowest, but the doorway at York café is 760 mm.',
        wallLength: 'This is 200 mm too wide for your 700 mm wall.',
      }).map(([kind, message]) => ({ lineIndex: 1, kind, message })),
    );
  });

  test('accepts a better supply, and an item that passes the doorway sideways', () => {
    const site = { gasType: 'natural', electricalSupply: 'threePhase', doorWidthMm: 800, wallLengthMm: 900 };
    expect(checkSite(RANGE, site).map(({ isMet }) => isMet)).toEqual([true, true, true, true]);
  });

  test('claims nothing from unknown data', () => {
    const site = { gasType: 'none', electricalSupply: 'plug', doorWidthMm: 500 };
    expect([
      checkSite(RANGE, { gasType: null }),
      checkSite(RANGE, undefined),
      checkSite({ dimensionsMm: { w: 900, d: null, h: 900 }, gasKw: 20, powerKw: 20 }, site),
      checkConfiguration(griddle, [], site),
      checkConfiguration(TABLE, [], site),
      checkConfiguration(TABLE, [{ optionId: 'width', value: 99_999 }], site),
    ]).toEqual(Array(6).fill([]));
  });

  test('takes a suite through the doorway one module at a time', () => {
    const checkRange = (choiceId) =>
      checkConfiguration(suite, selectSuite('plug', choiceId), { doorWidthMm: 850 });
    expect([...checkRange('four-burner'), ...checkRange('six-burner')]).toMatchObject([
      { isMet: true },
      { isMet: false, message: expect.stringMatching(/^The largest module is 900 mm across/) },
    ]);
  });

  test("marks only the choice for the site's gas", () => {
    const choices = [{ gasType: 'lpg' }, { gasType: 'natural' }, {}];
    expect(choices.filter((choice) => isSiteGasChoice(choice, { gasType: 'lpg' }))).toEqual([choices[0]]);
    expect(choices.filter((choice) => isSiteGasChoice(choice, {}))).toEqual([]);
  });
});

describe('a fix', () => {
  const wideGriddle = selectChoices(griddle, 'wide', 'natural');

  test.each([
    ['Switch to LPG', -85_000, griddle, wideGriddle, { gasType: 'lpg' }],
    ['Switch to Narrow', -80_000, griddle, wideGriddle, { doorWidthMm: 760 }],
    [
      'Switch to 230 V single phase',
      -9500,
      suite,
      selectSuite('three-phase', 'four-burner'),
      { electricalSupply: 'singlePhase' },
    ],
    [
      'Remove Plain worktop',
      -54_000,
      suite,
      selectSuite('plug', 'four-burner', 'worktop'),
      { wallLengthMm: 1800 },
    ],
    ['Change width to 1400 mm', -1400, TABLE, [{ optionId: 'width', value: 1500 }], { wallLengthMm: 1430 }],
  ])(
    '"%s" ends the mismatch in an item that can be ordered',
    (label, priceDifferencePence, product, selections, site) => {
      const [{ kind }] = checkConfiguration(product, selections, site);
      const fix = planSiteFix(product, selections, site, kind);
      expect(fix).toMatchObject({ label, priceDifferencePence });
      expect(checkConfiguration(product, fix.selections, site)).toEqual([{ kind, isMet: true }]);
      expect(resolveSelections(product, fix.selections).problems).toEqual([]);
    },
  );

  test('is not offered when no configuration suits', () => {
    expect(planSiteFix(griddle, wideGriddle, { gasType: 'none' }, 'gasType')).toBeNull();
    expect(planSiteFix(griddle, wideGriddle, { doorWidthMm: 500 }, 'doorWidth')).toBeNull();
  });

  test('may leave a module to choose again when nothing else suits the supply', () => {
    const selections = selectSuite('three-phase', 'induction');
    expect(
      planSiteFix(suite, selections, { electricalSupply: 'singlePhase' }, 'electricalSupply'),
    ).toMatchObject({
      label: 'Switch to 230 V single phase',
      changes: [{ from: { id: 'induction' }, to: null }],
      isComplete: false,
    });
  });
});
