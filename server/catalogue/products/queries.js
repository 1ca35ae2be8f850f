import { getCollectionStock } from '@hobandhatch/domain/catalogue/options/model/getCollectionStock.js';
import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { createBatchedQuery } from '../../platform/database/createBatchedQuery.js';
import { queryRow, queryRows } from '../../platform/database/query.js';
import { listProductImages } from './listProductImages.js';
import { assembleRow, buildProductColumns } from './productRows.js';

const LISTED_COLUMNS = `brand, category_id AS "categoryId", rating_avg AS "ratingAvg", rating_count AS "ratingCount"`;
const LOWEST_PRICE_FIELDS = ['minPriceExVatPence', 'regularMinPriceExVatPence', 'hasPriceRange', 'isOnSale'];

/** Selects `idSql`, or the id of its family when it is a variant's. */
const buildListedId = (idSql) => `(SELECT coalesce(family_id, id) FROM products WHERE id = ${idSql})`;

const buildJsonColumns = (expression, fields) =>
  fields.map((field) => `${expression} -> '${field}' AS "${field}"`);

/** A category without an image borrows that of a product in it, or else of its nearest descendant with one. */
export function listCategories(database) {
  return queryRows(
    database,
    `WITH RECURSIVE image (id, parent_id, url, distance) AS (
       SELECT id, parent_id, coalesce(image_url, (
         SELECT images ->> 0 FROM products WHERE category_id = categories.id AND images <> '[]' ORDER BY type, sku LIMIT 1
       )), 0 FROM categories
       UNION ALL
       SELECT parent.id, parent.parent_id, url, distance + 1 FROM image JOIN categories AS parent ON parent.id = image.parent_id
     )
     SELECT id, name, parent_id AS "parentId", url AS "imageUrl" FROM categories
     JOIN (SELECT DISTINCT ON (id) id, url FROM image ORDER BY id, url IS NULL, distance, url) AS nearest USING (id)
     ORDER BY sort_index, name`,
  );
}

const DETAIL_COLUMNS = `description, part_number AS "partNumber", barcodes, documents, specifications,
  power_type AS "powerType", duty_hours_per_day AS "dutyHoursPerDay", compatible_with AS "compatibleWith",
  faq_items AS "faqItems"`;

// One JSON value is faster for the driver to read than 40 typed columns.
const readProductRow = createBatchedQuery(
  { productId: 'uuid', today: 'date' },
  `SELECT to_json(product) AS product FROM (
  SELECT ${buildProductColumns(DETAIL_COLUMNS)}, ${LISTED_COLUMNS},
    ${buildJsonColumns('price_periods -> width_bucket(request.today, price_change_dates)', LOWEST_PRICE_FIELDS)}
  FROM products WHERE id = ${buildListedId('request."productId"')}
) AS product`,
);

function listVariantChoices(product, variantId) {
  return selectVariant(product, variantId).map(({ optionId, choiceId }) => ({ optionId, choiceId }));
}

/** A family also has the FAQ items that its variants had as products of their own. */
function listFaqItems({ faqItems, variants }) {
  const items = [...faqItems];
  for (const variant of variants) {
    const newItems = variant.faqItems.filter(
      ({ question }) => !items.some((item) => item.question === question),
    );
    items.push(...newItems.map((item) => ({ ...item, id: `${variant.id}-${item.id}` })));
  }
  return items;
}

/** Returns the assembled product at `now`. The id of a variant gives its family, with `matchedSelections`. */
export async function findProduct(database, productId, now) {
  const today = getUkClock(now).date;
  const row = await readProductRow(database, { productId, today });
  if (!row.product) return undefined;
  const product = assembleRow(row.product, today);
  const images = listProductImages(product);
  return Object.assign(product, {
    images,
    imageUrl: images[0] ?? null,
    faqItems: listFaqItems(product),
    collectionStock: getCollectionStock(product.depotStock),
    matchedSelections: product.id === productId ? undefined : listVariantChoices(product, productId),
  });
}

/** The imported reviews of `member`, whose ids a variant's prefixes to keep them distinct, and its customers'. */
const MEMBER_REVIEWS = `SELECT review, CASE WHEN member.family_id IS NULL THEN '' ELSE member.id || '-' END || (review ->> 'id'), file_index
  FROM jsonb_array_elements(member.reviews) WITH ORDINALITY AS imported (review, file_index)
  UNION ALL
  SELECT jsonb_build_object('authorDisplay', author_display, 'rating', rating, 'body', body, 'isFromBuyer', true,
    'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')), id::text, 0
  FROM customer_reviews WHERE product_id = member.id AND status = 'published'`;

/**
 * Returns up to `limit + 1` reviews after the review `cursor`, newest first, or undefined for an unknown product.
 * A family has the reviews of its variants too.
 */
export async function listReviews(database, productId, { limit, cursor }) {
  const row = await queryRow(
    database,
    `SELECT to_json(ARRAY(
       WITH numbered AS (
         SELECT review, review_id,
           row_number() OVER (ORDER BY review ->> 'createdAt' DESC NULLS LAST, sku, file_index, review_id) AS review_index
         FROM products AS member, LATERAL (${MEMBER_REVIEWS}) AS element (review, review_id, file_index)
         WHERE member.id = products.id OR member.family_id = products.id
       )
       SELECT review || jsonb_build_object('id', review_id, 'productId', id) FROM numbered
       WHERE $2::text IS NULL OR review_index > (SELECT max(review_index) FROM numbered WHERE review_id = $2)
       ORDER BY review_index LIMIT $3 + 1
     )) AS reviews FROM products WHERE id = ${buildListedId('(SELECT $1::uuid)')}`,
    [productId, cursor, limit],
  );
  return row?.reviews;
}
