import { findOrderUserId } from '../../orders/queries.js';
import { sendOrderFitterSheet } from '../../orders/sendOrderFitterSheet.js';
import { createActionRoute } from './actions/createActionRoute.js';
import { creditActions } from './actions/creditActions.js';
import { fulfilmentActions } from './actions/fulfilmentActions.js';
import { staffInvoiceRoutes } from './invoiceRoutes.js';
import { orderListPage } from './orderListPage.js';
import { orderPage } from './orderPage.js';
import { countWorkLists } from './queries.js';

const actionRoutes = [...fulfilmentActions, ...creditActions].map((action) => ({
  ...createActionRoute(action),
  page: orderPage,
}));

const fitterSheetRoute = {
  method: 'get',
  path: '/orders/:id/lines/:lineIndex/fitter-sheet',
  handle: async (context, { params, response }) =>
    sendOrderFitterSheet(context, response, await findOrderUserId(context.pool, params.id), params),
};

export const orderSection = {
  label: 'Orders',
  path: '/orders',
  async countWaitingItems({ pool }) {
    const counts = await countWorkLists(pool, ['toPrepare', 'toInvoice', 'processing']);
    return Object.values(counts).reduce((sum, count) => sum + count);
  },
  // /orders/invoices must precede /orders/:id.
  routes: [orderListPage, ...staffInvoiceRoutes, orderPage, fitterSheetRoute, ...actionRoutes],
};
