import { staffErrors } from './http/errors.js';

export const staffModule = {
  errors: staffErrors,
};
