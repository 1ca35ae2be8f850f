import { listDepots } from './queries.js';

export const depotRoutes = [
  {
    method: 'get',
    path: '/depots',
    access: 'public',
    handle: async ({ pool }) => ({ items: await listDepots(pool) }),
  },
];
