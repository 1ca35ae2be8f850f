/** Families, linked products and stock. */
import { randomUUID } from 'node:crypto';
import { importCatalogue } from '../../server/catalogue/import/importCatalogue.js';
import { buildRequestLine, createProduct } from './factories.js';

export const GAS_OPTION = {
  id: 'gas',
  name: 'Gas type',
  kind: 'select',
  choices: [
    { id: 'natural', label: 'Natural gas', gasType: 'natural' },
    { id: 'lpg', label: 'LPG', gasType: 'lpg' },
  ],
};

export const generateSku = (prefix) => `${prefix}-${randomUUID().slice(0, 8).toUpperCase()}`;

export function importProducts(shop, products, options) {
  return importCatalogue(
    shop.context,
    { categories: [{ id: 'test', name: 'Test equipment' }], products },
    options,
  );
}

/** An add-on whose choice `hose` links `productSku`. */
export function buildHoseOption(productSku, choiceFields) {
  const choices = [{ id: 'hose', label: 'Gas hose', productSku, ...choiceFields }];
  return { id: 'fitting', name: 'Fitting', kind: 'addon', choices };
}

export function createHose(shop, fields) {
  return createProduct(shop, { title: 'Gas hose, 1 m', priceExVatPence: 5499, ...fields });
}

/** Creates a family with the variants `SKU-N` and `SKU-P`, which `natural` and `lpg` extend, and an optional `hose`. */
export function createHob(shop, { natural, lpg, hose, sku = generateSku('HOB'), ...fields } = {}) {
  return createProduct(shop, {
    sku,
    title: 'Eight-burner hob',
    priceExVatPence: undefined,
    options: hose ? [GAS_OPTION, buildHoseOption(hose.sku)] : [GAS_OPTION],
    variants: [
      { sku: `${sku}-N`, choiceIds: ['natural'], priceExVatPence: 236_499, stock: 3, ...natural },
      { sku: `${sku}-P`, choiceIds: ['lpg'], priceExVatPence: 278_499, stock: 3, ...lpg },
    ],
    ...fields,
  });
}

/** `choiceIds` are any of natural, lpg and hose. */
export function buildGoodsLine(product, qty, ...choiceIds) {
  const selections = choiceIds.map((choiceId) => ({
    optionId: choiceId === 'hose' ? 'fitting' : 'gas',
    choiceId,
  }));
  return buildRequestLine(product, qty, selections);
}

export async function readStockLevel(shop, sku, locationId = 'warehouse') {
  const { rows } = await shop.context.pool.query(
    `SELECT on_hand_quantity AS "onHand", reserved_quantity AS reserved
     FROM stock_levels JOIN products ON id = product_id WHERE sku = $1 AND location_id = $2`,
    [sku, locationId],
  );
  return rows[0];
}
