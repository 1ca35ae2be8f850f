import { appErrorSection } from './appErrors/section.js';
import { catalogueImportSection } from './catalogueImport/section.js';
import { emailSection } from './emails/section.js';
import { leaseSection } from './leases/section.js';
import { offerSection } from './offers/section.js';
import { orderSection } from './orders/section.js';
import { paymentReviewSection } from './paymentReviews/section.js';
import { productSection } from './products/section.js';
import { publicSectorSection } from './publicSector/section.js';
import { quoteSection } from './quotes/section.js';
import { reviewSection } from './reviews/section.js';
import { serviceFormSection } from './serviceForms/section.js';
import { settingsSection } from './settings/section.js';

/**
 * The back office, in navigation order. A section is `{ label, path, routes, countWaitingItems? }`;
 * `countWaitingItems(context)` resolves to the number of items that need staff action.
 */
export const sectionGroups = [
  { label: 'Sales', sections: [orderSection, quoteSection, leaseSection, paymentReviewSection] },
  { label: 'Customers', sections: [serviceFormSection, reviewSection, publicSectorSection] },
  { label: 'Shop', sections: [productSection, catalogueImportSection, offerSection, settingsSection] },
  { label: 'System', sections: [emailSection, appErrorSection] },
];

export const sections = sectionGroups.flatMap((group) => group.sections);
