import { z } from 'zod';
import { computeVersion } from '../../platform/http/versions.js';
import { getVersionFieldName } from './formFields.js';
import { productListPage } from './productListPage.js';
import { productPage } from './productPage.js';

/** Returns `body` without the fields that the user left as they were shown, and without the versions of fields. */
function omitUneditedFields(body) {
  const versionNames = new Set(Object.keys(body).map(getVersionFieldName));
  const isKept = ([name, text]) =>
    !versionNames.has(name) && body[getVersionFieldName(name)] !== computeVersion(text);
  return Object.fromEntries(Object.entries(body).filter(isKept));
}

const saveProductRoute = {
  method: 'post',
  path: productPage.path,
  page: productPage,
  body: z.record(z.string(), z.string()),
  async handle(context, { params: { id }, body, expectedVersion, request }) {
    // A refused form shows request.body, so it keeps what was typed and has the latest value in every other field.
    request.body = omitUneditedFields(body);
    // The import's modules would slow the server's start.
    const { saveProduct } = await import('./saveProduct.js');
    const isChanged = await saveProduct(context, {
      productId: id,
      postedValues: request.body,
      expectedVersion,
    });
    return {
      redirectTo: `/staff/products/${id}`,
      notice: isChanged
        ? 'Product saved. Customers can see the change now.'
        : 'The product already has these details.',
    };
  },
};

export const productSection = {
  label: 'Products',
  path: '/products',
  routes: [productListPage, productPage, saveProductRoute],
};
