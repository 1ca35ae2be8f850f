/** Creates every persisted store before `hydrateStores` runs. Otherwise Metro would evaluate each on its first use. */
import './basketStore.js';
import './compareStore.js';
import './configuratorDraftStore.js';
import './errorReportStore.js';
import './formDraftStore.js';
import './idempotencyKeyStore.js';
import './paymentLockStore.js';
import './readOffersStore.js';
import './reviewDraftStore.js';
import './sessionStore.js';
// Its `migrate` writes to the idempotency key store, which must be hydrated first.
import './checkoutStore.js';
