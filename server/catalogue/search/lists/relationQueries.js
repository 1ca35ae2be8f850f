/** Sources for `queryList` that follow `compatibleWith`. A family and its variants count as one product. */

const buildFamilyCondition = (idSql) => {
  const familyId = `(SELECT coalesce(family_id, id) FROM products WHERE id = ${idSql})`;
  return `id = ${familyId} OR family_id = ${familyId}`;
};

const buildListedCondition = (condition) =>
  `product_id = ANY(ARRAY(SELECT coalesce(family_id, id) FROM products WHERE ${condition}))`;

export function createSparesSource(productId) {
  return ({ bindHidden }) => ({
    condition: buildListedCondition(
      `compatible_with && ARRAY(SELECT sku FROM products WHERE ${buildFamilyCondition(bindHidden(productId, 'uuid'))})`,
    ),
  });
}

export function createModelsSource(spareId) {
  return ({ bindHidden }) => ({
    condition: buildListedCondition(
      `sku = ANY(ARRAY(SELECT unnest(compatible_with) FROM products WHERE ${buildFamilyCondition(bindHidden(spareId, 'uuid'))}))`,
    ),
  });
}
