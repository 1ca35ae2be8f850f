import { queryRow, queryRows } from '../../../platform/database/query.js';
import { listLookupKeys } from '../text/codes.js';

// Many products can share a part number, such as "N/A".
const MAX_CODE_MATCHES = 200;

/** Selects `product_id` and `code_rank` for each of `keysSql`, an array of code keys, that a product has. */
export function buildCodeMatchQuery(keysSql) {
  return `SELECT product_id, left(code_key, 1)::integer AS code_rank FROM search_codes
    WHERE code_key = ANY(${keysSql}) ORDER BY code_key LIMIT ${MAX_CODE_MATCHES}`;
}

/** Returns the `codedIds` of the products of which `text` may be a code, best first, and their `codeRanks`. */
export function findCodeMatches(database, text) {
  return queryRow(
    database,
    `SELECT json_agg(product_id) AS "codedIds", json_agg(code_rank) AS "codeRanks"
     FROM (${buildCodeMatchQuery('$1')}) AS code_match`,
    [listLookupKeys(text)],
  );
}

/** Lists what reading a code needs of each of `productIds`: its SKU, options and variants. */
export function listCodedProducts(database, productIds) {
  return queryRows(
    database,
    `SELECT id, sku, options || jsonb_path_query_array(
       to_jsonb(ARRAY(SELECT (SELECT options FROM option_sets WHERE id = set_id) FROM unnest(option_set_ids) AS set_id)), '$[*][*]'
     ) AS options, to_json(ARRAY(
       SELECT json_build_object('sku', sku, 'choiceIds', choice_ids, 'partNumber', part_number, 'barcodes', barcodes)
       FROM products WHERE family_id = family.id ORDER BY sku
     )) AS variants
     FROM products AS family WHERE id = ANY((SELECT $1::uuid[])::uuid[])`,
    [productIds],
  );
}
