import { inspect } from 'node:util';
import { createProviders } from '../../../server/providers/createProviders.js';

/** Builds the providers as the production entry does. `warnings` receives the text of each logged warning. */
export async function buildProviders(environment) {
  const warnings = [];
  const logger = { warn: (...values) => warnings.push(JSON.stringify(values)) };
  return { ...(await createProviders(environment, logger)), warnings };
}

/** Returns everything that the error of the rejected `promise` holds, as text. */
export function inspectRejection(promise) {
  return promise.then(
    (value) => Promise.reject(new Error(`expected a rejection, received ${inspect(value)}`)),
    (error) => inspect(error, { depth: null, showHidden: true }),
  );
}
