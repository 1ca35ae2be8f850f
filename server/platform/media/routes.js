import { z } from 'zod';
import { requireFound } from '../http/ApiError.js';
import { IMAGE_SIZES } from './images.js';
import { findMediaFile } from './queries.js';

export const mediaRoutes = [
  {
    method: 'get',
    path: '/media/:contentHash',
    access: 'public',
    query: z.object({ size: z.enum(Object.keys(IMAGE_SIZES)).default('full') }),
    // The URL holds the content hash, so its response never changes.
    cacheControl: 'public, max-age=31536000, immutable',
    async handle({ pool }, { params, query, response }) {
      const file = requireFound(await findMediaFile(pool, { ...params, ...query }), params);
      response.set('Cross-Origin-Resource-Policy', 'cross-origin').type(file.contentType).send(file.content);
    },
  },
];
