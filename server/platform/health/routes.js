import { ApiError } from '../http/ApiError.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    async handle({ pool }) {
      await pool.query('SELECT 1').catch(() => {
        throw new ApiError('service_unavailable');
      });
      return { status: 'ok' };
    },
  },
];
