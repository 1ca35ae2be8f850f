import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { html } from 'htm/preact';
import { listProducts } from '../../catalogue/search/listProducts.js';
import { searchQuerySchema } from '../../catalogue/search/schemas.js';
import { Card } from '../components/content.js';
import { Pagination, SearchForm } from '../components/lists.js';
import { ProductTable } from './ProductTable.js';
import { listStaffProducts } from './queries.js';

export const productListPage = {
  method: 'get',
  path: '/products',
  query: searchQuerySchema.pick({ q: true, sort: true, limit: true, cursor: true }),
  async handle({ pool, clock }, { query }) {
    const today = getUkClock(clock.now()).date;
    const { items, nextCursor } = await listProducts(pool, { ...query, today, counts: false });
    const listedProducts = await listStaffProducts(
      pool,
      items.map(({ id }) => id),
    );
    const products = listedProducts.flatMap((product) => [product, ...product.variants]);
    const emptyText = query.q
      ? 'No product matches. Try its SKU, or fewer words.'
      : 'There are no products yet. Import them under Catalogue.';
    return {
      title: 'Products',
      actions: html`<${SearchForm}
        label="Search products"
        placeholder="SKU, title or barcode"
        value=${query.q}
      />`,
      content: html`<${Card}>
        <${ProductTable} label="Products" products=${products} today=${today} emptyText=${emptyText} />
        <${Pagination} nextCursor=${nextCursor} />
      <//>`,
    };
  },
};
