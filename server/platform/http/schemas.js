import { z } from 'zod';
import { ApiError, requireFound } from './ApiError.js';

const MAX_REPORTED_ISSUES = 20;

export const idSchema = z.guid().toLowerCase();

/** Adds a domain `rule`, which returns a message for an invalid value, to `schema`. */
export function createRuleSchema(rule, schema = z.string()) {
  return schema.superRefine((value, context) => {
    const message = rule(value);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

/** Like `createRuleSchema` for an optional field: trims the text, and turns empty text into null. */
export function createOptionalRuleSchema(rule) {
  return createRuleSchema(rule)
    .transform((text) => text.trim() || null)
    .nullish();
}

function describeIssue({ code, path, message }) {
  const parameter = path.join('.') || 'request';
  // Custom messages are written for the customer; zod's own need the parameter name.
  return { parameter, message: code === 'custom' ? message : `${parameter}: ${message}` };
}

/** Returns `input` parsed by `schema`, or throws a 400 that names each invalid parameter. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError('invalid_input', {
    issues: result.error.issues.slice(0, MAX_REPORTED_ISSUES).map(describeIssue),
  });
}

/** Returns the request's `{ params, query, body }`, validated by the schemas of `route`. */
export function parseRouteInput(route, request) {
  const { params } = request;
  for (const [name, value] of Object.entries(params)) {
    if (/^id$|Id$/.test(name)) params[name] = requireFound(idSchema.safeParse(value).data, { [name]: value });
  }
  return {
    params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}
