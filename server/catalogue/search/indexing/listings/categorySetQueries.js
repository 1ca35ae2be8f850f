/**
 * Inserts those of `categoryIdLists` that are new. The main category comes first in each.
 * Returns `getCategorySetId(categoryIds)` for them all.
 */
export async function ensureCategorySets(transaction, categoryIdLists) {
  const listJsons = new Set(categoryIdLists.map((ids) => JSON.stringify(ids)));
  const { rows } = await transaction.query(
    `WITH lists AS (
       SELECT ARRAY(SELECT json_array_elements_text(ids)) AS category_ids FROM unnest($1::json[]) AS ids
     ), stored AS (SELECT id, category_ids FROM category_sets JOIN lists USING (category_ids)),
     inserted AS (
       INSERT INTO category_sets (category_ids) TABLE lists EXCEPT SELECT category_ids FROM stored ORDER BY 1
       RETURNING id, category_ids
     )
     TABLE stored UNION ALL TABLE inserted`,
    [[...listJsons]],
  );
  const idsByJson = new Map(rows.map((row) => [JSON.stringify(row.category_ids), row.id]));
  return (categoryIds) => idsByJson.get(JSON.stringify(categoryIds));
}

export async function updateCategorySets(transaction, setIds) {
  await transaction.query(
    `UPDATE category_sets SET
       product_count = (SELECT count(*) FROM product_listings WHERE category_set_id = category_sets.id),
       path_ids = ARRAY(
         WITH RECURSIVE path (id) AS (
           SELECT unnest(category_ids) UNION SELECT (SELECT parent_id FROM categories WHERE id = path.id) FROM path
         ) SELECT id FROM path WHERE id IS NOT NULL
       )
     WHERE id = ANY($1)`,
    [setIds],
  );
}
