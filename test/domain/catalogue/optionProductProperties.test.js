import fc from 'fast-check';
import { assembleProduct } from '../../../domain/catalogue/assembleProduct.js';
import { findSkuSelections } from '../../../domain/catalogue/options/findSkuSelections.js';
import { listBuilds } from '../../../domain/catalogue/options/listBuilds.js';
import { listSupplies } from '../../../domain/catalogue/options/listSupplies.js';
import { findNegativePrice } from '../../../domain/catalogue/options/priceRange.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { calculateSizes } from '../../../domain/catalogue/options/sizeRanges.js';
import { calculateSpecification } from '../../../domain/catalogue/options/specification.js';
import { listPricePeriods } from '../../../domain/catalogue/pricePeriods.js';
import { validateProductOptions } from '../../../domain/catalogue/validateProductOptions.js';
import { checkGeneratedProducts, SALE_DATES } from '../../support/optionArbitraries.js';
import { createOracle } from '../../support/optionOracle.js';
import { selectChoices } from '../../support/optionProducts.js';

const AXES = ['w', 'd', 'h'];
const toPrice = (pricePence) => (Number.isFinite(pricePence) ? pricePence : null);
const listPrices = (oracle) => oracle.configurations.map(oracle.calculatePrice).filter(Number.isFinite);

/** Returns the smallest size of each variant, and of each of its supplies. */
function mapSmallestSizes(builds) {
  return new Map(
    builds
      .toSorted((left, right) => right.size.w - left.size.w)
      .flatMap(({ stockItemId, electricalSupplies, size }) =>
        ['any', ...electricalSupplies].map((supply) => [`${stockItemId} ${supply}`, size]),
      ),
  );
}

/** Calls `check` for each generated product that can be ordered, with one of its valid configurations as `ids`. */
function checkOrderableProducts(check) {
  const checkProduct = (source, date, index) => {
    const oracle = createOracle(source, date);
    const ids = oracle.configurations[index % oracle.configurations.length];
    if (ids) check({ source, product: assembleProduct(source, date), oracle, date, ids });
  };
  checkGeneratedProducts(checkProduct, fc.constantFrom(...SALE_DATES), fc.nat());
}

describe('a whole product against brute-force enumeration', () => {
  test('a configuration has its variant, price, components, size and supply', () => {
    checkOrderableProducts(({ product, oracle, ids }) => {
      const item = resolveSelections(product, selectChoices(product, ...ids));
      const { dimensionsMm, electricalSupply } = calculateSpecification(product, item.selections);
      const listUnits = (sku, qty = 1) => (sku ? Array(qty).fill(sku) : []);
      expect({
        problems: item.problems,
        variantId: item.variant?.id,
        unitExVatPence: item.unitExVatPence,
        units: item.components.flatMap(({ sku, qty }) => listUnits(sku, qty)).sort(),
        dimensionsMm,
        electricalSupply,
      }).toEqual({
        problems: [],
        variantId: oracle.listVariants(ids)[0]?.id,
        unitExVatPence: toPrice(oracle.calculatePrice(ids)),
        units: ids
          .map(oracle.getChoice)
          .flatMap(({ productSku, productQty }) => listUnits(productSku, productQty))
          .sort(),
        dimensionsMm: oracle.calculateSize(ids),
        electricalSupply: oracle.calculateSupply(ids) ?? null,
      });
    });
  });

  test("a configuration's SKU reads back as the choices that it names", () => {
    checkOrderableProducts(({ product, oracle, ids }) => {
      const { sku, variant } = resolveSelections(product, selectChoices(product, ...ids));
      const namedIds = ids.filter((id) => oracle.getChoice(id).skuSuffix || variant?.choiceIds.includes(id));
      expect(findSkuSelections(product, sku.toLowerCase())).toEqual(selectChoices(product, ...namedIds));
    });
  });

  test('exactly one price period holds a date, with the lowest price that can be ordered on it', () => {
    checkOrderableProducts(({ source, oracle, date }) => {
      const periods = listPricePeriods(source).filter(
        ({ startsOn, endsOn }) => (startsOn ?? date) <= date && date <= (endsOn ?? date),
      );
      const prices = listPrices(oracle);
      expect(periods).toMatchObject([
        { minPriceExVatPence: toPrice(Math.min(...prices)), hasPriceRange: new Set(prices).size > 1 },
      ]);
    });
  });

  test('the size ranges span the configurations, and the smallest sizes are real and fit wherever one does', () => {
    checkOrderableProducts(({ product, oracle }) => {
      const sizes = oracle.configurations.map(oracle.calculateSize);
      const getRange = (values) => ({ min: Math.min(...values), max: Math.max(...values) });
      const { sizeRanges, smallestSizes } = calculateSizes(product);
      expect(sizeRanges).toEqual(
        Object.fromEntries(AXES.map((axis) => [axis, getRange(sizes.map((size) => size[axis]))])),
      );
      const isCovered = (size) =>
        smallestSizes.some((smallest) => AXES.every((axis) => smallest[axis] <= size[axis]));
      expect(sizes.every(isCovered)).toBe(true);
      expect(sizes).toEqual(expect.arrayContaining(smallestSizes));
    });
  });

  test('the supplies listed are those of its configurations', () => {
    checkOrderableProducts(({ product, oracle }) => {
      const supplies = oracle.configurations.map(oracle.calculateSupply).filter(Boolean);
      expect(new Set(listSupplies(product).electricalSupplies)).toEqual(new Set(supplies));
    });
  });

  test('the builds are the variants and supplies that can be ordered together, each at its smallest size', () => {
    let buildCount = 0;
    checkOrderableProducts(({ product, oracle }) => {
      const builds = listBuilds(product);
      if (!builds) return;
      const expectedBuilds = oracle.configurations.map((ids) => ({
        stockItemId: (oracle.listVariants(ids)[0] ?? product).id,
        electricalSupplies: [oracle.calculateSupply(ids)].filter(Boolean),
        size: oracle.calculateSize(ids),
      }));
      expect(mapSmallestSizes(builds)).toEqual(mapSmallestSizes(expectedBuilds));
      buildCount += builds.length;
    });
    expect(buildCount).toBeGreaterThan(0);
  });

  test('a negative price is found exactly when one can be ordered', () => {
    checkOrderableProducts(({ product, oracle }) => {
      const lowestPence = Math.min(...listPrices(oracle));
      expect(findNegativePrice(product)?.unitExVatPence).toBe(lowestPence < 0 ? lowestPence : undefined);
    });
  });

  test('import accepts exactly the products with usable choices and variants, compatible defaults and no negative price', () => {
    checkGeneratedProducts((source) => {
      const restoreItems = (items) => items.map((item) => ({ ...item, isDiscontinued: false }));
      const restored = {
        ...source,
        variants: restoreItems(source.variants),
        linkedProducts: restoreItems(source.linkedProducts),
      };
      const oracle = createOracle(restored, SALE_DATES[0]);
      const withoutVariants = createOracle({ ...restored, variants: [] }, SALE_DATES[0]);
      const defaultIds = oracle.choiceIds.filter(
        (id) => oracle.getChoice(id).isDefault && oracle.isSatisfiable([id]),
      );
      const isAcceptable =
        oracle.choiceIds.every((id) => withoutVariants.isSatisfiable([id])) &&
        source.variants.every(({ choiceIds }) => oracle.isSatisfiable(choiceIds)) &&
        oracle.isSatisfiable(defaultIds) &&
        SALE_DATES.every((date) => Math.min(...listPrices(createOracle(restored, date))) >= 0);
      expect(validateProductOptions(source).length === 0).toBe(isAcceptable);
    });
  });
});
