import { getSettings } from './queries.js';

export const settingsRoutes = [
  {
    method: 'get',
    path: '/shop',
    access: 'public',
    handle: ({ pool }) => getSettings(pool, ['contact', 'seller', 'delivery', 'faqItems', 'policies']),
  },
];
