import { getSettings } from './queries.js';

export const settingsRoutes = [
  {
    method: 'get',
    path: '/shop',
    access: 'public',
    cacheControl: 'public, max-age=0, s-maxage=1',
    handle: ({ pool }) => getSettings(pool, ['contact', 'seller', 'delivery', 'faqItems', 'policies']),
  },
];
