/** A refusal. `code` is a key of a module's `errors`, and `details` names the parameters and values. */
export class ApiError extends Error {
  constructor(code, details) {
    super(code);
    Object.assign(this, { code, details });
  }
}

/** Returns `resource`, or throws a 404 when it is absent. Another account's resource counts as absent. */
export function requireFound(resource, details) {
  if (!resource) throw new ApiError('not_found', details);
  return resource;
}
