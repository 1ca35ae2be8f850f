import { z } from 'zod';
import { requireFound } from '../http/ApiError.js';
import { sendStoredFile } from '../http/sendStoredFile.js';
import { IMAGE_SIZES } from './images.js';
import { findMediaSlice } from './queries.js';

export const mediaRoutes = [
  {
    method: 'get',
    path: '/media/:contentHash',
    access: 'public',
    query: z.object({ size: z.enum(Object.keys(IMAGE_SIZES)).default('full') }),
    // The URL holds the content hash, so its response never changes.
    cacheControl: 'public, max-age=31536000, immutable',
    handle: ({ pool }, { params, query, response }) =>
      sendStoredFile(response.set('Cross-Origin-Resource-Policy', 'cross-origin'), {
        entityTag: `"${params.contentHash}-${query.size}"`,
        readSlice: async (slice) =>
          requireFound(await findMediaSlice(pool, { ...params, ...query, ...slice }), params),
      }),
  },
];
