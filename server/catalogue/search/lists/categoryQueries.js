import { queryRows } from '../../../platform/database/query.js';

/** Returns a Map from a category's id to the number of products in it and its descendants. */
export async function countProductsByCategory(database) {
  const rows = await queryRows(
    database,
    `SELECT category_id AS id, sum(product_count) AS "productCount"
     FROM category_sets, unnest(path_ids) AS category_id GROUP BY category_id`,
  );
  return new Map(rows.map(({ id, productCount }) => [id, productCount]));
}
