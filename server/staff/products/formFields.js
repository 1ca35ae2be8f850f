import { formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { listDepots } from '../../shop/depots/queries.js';
import { listStaffProducts } from './queries.js';

const FIELD_LABELS = {
  title: 'Title',
  price: 'Price',
  salePrice: 'Sale price',
  saleFrom: 'First day',
  saleTo: 'Last day',
};

export const getStockFieldName = (locationId) =>
  locationId === WAREHOUSE_ID ? 'stock' : `stock_${locationId}`;

export function getFieldLabel(name, { locations }) {
  return FIELD_LABELS[name] ?? `${locations.find(({ id }) => getStockFieldName(id) === name).name} stock`;
}

/** The hidden field with the version of the value that the field `name` showed. */
export const getVersionFieldName = (name) => `${name}Version`;

function formatPrice({ priceExVatPence, inheritsPrice }) {
  if (inheritsPrice) return '';
  return priceExVatPence ? formatDecimalPounds(priceExVatPence) : 'POA';
}

/** A family has no stock, and has a price only while a variant takes it. */
function getFormValues(product, locations) {
  const { title, sale, stockLevels, variants } = product;
  const hasPrice = variants.length === 0 || variants.some(({ inheritsPrice }) => inheritsPrice);
  return {
    title: title?.replace(/[\r\n]/g, ' ') ?? '',
    ...(hasPrice && {
      price: formatPrice(product),
      salePrice: sale ? formatDecimalPounds(sale.priceExVatPence) : '',
      saleFrom: sale?.startsOn ?? '',
      saleTo: sale?.endsOn ?? '',
    }),
    ...Object.fromEntries(
      locations.map(({ id }) => [getStockFieldName(id), String(stockLevels[id]?.onHand ?? 0)]),
    ),
  };
}

/** Returns the `product`, the `locations` that can stock it, and the text `values` of its form by field name. */
export async function readProductForm(database, productId) {
  const [product] = await listStaffProducts(database, [productId]);
  requireFound(product, { id: productId });
  const locations =
    product.variants.length > 0
      ? []
      : [{ id: WAREHOUSE_ID, name: 'Warehouse' }, ...(await listDepots(database))];
  return { product, locations, values: getFormValues(product, locations) };
}
