import { appErrorSection } from './appErrors/section.js';
import { catalogueImportSection } from './catalogueImport/section.js';
import { emailSection } from './emails/section.js';
import { leaseSection } from './leases/section.js';
import { offerSection } from './offers/section.js';
import { orderSection } from './orders/section.js';
import { paymentReviewSection } from './paymentReviews/section.js';
import { publicSectorSection } from './publicSector/section.js';
import { quoteSection } from './quotes/section.js';
import { serviceFormSection } from './serviceForms/section.js';

/**
 * The back office, in navigation order. A section is `{ label, path, routes, countWaitingItems? }`;
 * `countWaitingItems(context)` resolves to the number of items that need staff action.
 */
export const sections = [
  orderSection,
  quoteSection,
  leaseSection,
  serviceFormSection,
  paymentReviewSection,
  publicSectorSection,
  offerSection,
  catalogueImportSection,
  emailSection,
  appErrorSection,
];
