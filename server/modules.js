import { accountsModule } from './accounts/module.js';
import { catalogueModule } from './catalogue/module.js';
import { ordersModule } from './orders/module.js';
import { paymentsModule } from './payments/module.js';
import { platformModule } from './platform/module.js';
import { salesModule } from './sales/module.js';
import { shopModule } from './shop/module.js';
import { staffModule } from './staff/module.js';

/**
 * The server's modules, in import order. A module has any of:
 * - `routes` (see `createRouter`) and `jobs` (see `createJobQueue`).
 * - `errors`, which maps each code to `{ status, message }`. A message is the user's text, or a function of the details.
 * - `emailRenderers`, which maps each kind of deferred email content to its renderer (see `enqueueEmail`).
 * - `upgradeStep(context)`, which derives what SQL cannot. It runs after every migration run, so it is idempotent.
 * - `orderCancellationStep(context, transaction, order, { reason, staffId, isLost })`, which `cancelOrder` runs first.
 * - `importStepUrl`, a file whose `runImportStep(transaction, { skus, lastMovementId, now })` runs in each catalogue
 *   import and returns transfers for `transferOrderStock`. It is a URL, because an import may run in a child process.
 * - `erasureStep`, its part in deleting an account. The optional `closeAccount(context, transaction, userId)` runs at
 *   once. `eraseAccount`, with the same parameters, runs when none of any module's `openRecordQueries`, which are SQL
 *   subqueries on `users.id`, finds a row.
 */
const modules = [
  platformModule,
  accountsModule,
  shopModule,
  catalogueModule,
  ordersModule,
  paymentsModule,
  salesModule,
  staffModule,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const jobs = modules.flatMap((module) => module.jobs ?? []);
export const errors = Object.assign({}, ...modules.map((module) => module.errors));
export const emailRenderers = Object.assign({}, ...modules.map((module) => module.emailRenderers));
export const upgradeSteps = modules.flatMap((module) => module.upgradeStep ?? []);
export const orderCancellationSteps = modules.flatMap((module) => module.orderCancellationStep ?? []);
export const importStepUrls = modules.flatMap((module) => module.importStepUrl ?? []);
// A module's rows refer to those of the modules before it.
export const erasureSteps = modules.flatMap((module) => module.erasureStep ?? []).reverse();
