import { ApiError } from '../../platform/http/ApiError.js';
import { countUnattachedUploads, insertUpload } from './queries.js';
import { readPhoto } from './readPhoto.js';
import { sendUpload } from './sendUpload.js';

const MAX_UNATTACHED_UPLOADS = 100;

export const uploadRoutes = [
  {
    method: 'post',
    path: '/uploads',
    access: 'customer',
    status: 201,
    rateLimits: [{ action: 'photo upload', limit: 60, windowSeconds: 3600 }],
    // The handler reads the body, so that nothing is buffered for a guest or past the rate limit.
    async handle({ pool, clock }, { user, request, response }) {
      if ((await countUnattachedUploads(pool, user.id)) >= MAX_UNATTACHED_UPLOADS) {
        throw new ApiError('too_many_photos', { limit: MAX_UNATTACHED_UPLOADS });
      }
      const content = await readPhoto({ user, request, response });
      return insertUpload(pool, { userId: user.id, content, createdAt: clock.now() });
    },
  },
  {
    method: 'get',
    path: '/uploads/:id',
    access: 'customer',
    handle: (context, { user, params, response }) =>
      sendUpload(context, response, { userId: user.id, key: params.id }),
  },
];
