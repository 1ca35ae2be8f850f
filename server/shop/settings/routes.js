import { getSettings } from './queries.js';

const APP_SECTIONS = ['contact', 'seller', 'delivery', 'faqItems', 'policies', 'leaseRates', 'appVersions'];

export const settingsRoutes = [
  {
    method: 'get',
    path: '/shop',
    access: 'public',
    cacheControl: 'public, max-age=0, s-maxage=1',
    handle: ({ pool }) => getSettings(pool, APP_SECTIONS),
  },
];
