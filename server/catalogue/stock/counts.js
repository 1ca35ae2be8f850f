/** A level is `{ productId, locationId, quantity }`, with the quantity on hand. */
import { queryRows } from '../../platform/database/query.js';
import { lockStockInBulk } from './lockStock.js';

const INSERT_STOCK_LEVELS = `INSERT INTO stock_levels (product_id, location_id, on_hand_quantity)
  SELECT * FROM unnest($1::uuid[], $2::text[], $3::integer[])`;

const toColumns = (levels) =>
  ['productId', 'locationId', 'quantity'].map((field) => levels.map((level) => level[field]));

/** Creates the stock of new products. */
export async function insertStockLevels(transaction, levels) {
  await queryRows(transaction, INSERT_STOCK_LEVELS, toColumns(levels));
}

/** Locks and replaces the stock on hand of existing products. Reserved quantities are kept. */
export async function setStockCounts(transaction, levels) {
  const columns = toColumns(levels);
  await lockStockInBulk(transaction, columns[0]);
  await queryRows(
    transaction,
    `${INSERT_STOCK_LEVELS}
     ON CONFLICT (product_id, location_id) DO UPDATE SET on_hand_quantity = excluded.on_hand_quantity`,
    columns,
  );
}
