export const requestErrors = {
  invalid_input: { status: 400, message: ({ issues }) => issues[0].message },
  malformed_request: { status: 400, message: ({ reason }) => `We couldn't read that request: ${reason}.` },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  not_found: { status: 404, message: "We couldn't find that." },
  idempotency_key_reused: { status: 409, message: 'This request was already sent with different details.' },
  stale_form: {
    status: 409,
    message:
      'This has changed since you opened the page, so nothing was saved. Check the latest details below, then try again.',
  },
  request_too_large: {
    status: 413,
    message: ({ limitBytes }) => `That is too large. The limit is ${limitBytes / 2 ** 20} MB.`,
  },
  range_not_satisfiable: { status: 416, message: 'That part of the file does not exist.' },
  rate_limited: {
    status: 429,
    message: ({ action, retryAfterSeconds }) =>
      `Too many ${action} attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  },
  internal_error: { status: 500, message: 'Something went wrong at our end. Please try again.' },
  server_busy: {
    status: 503,
    message: ({ work, limit }) => `We can work on ${limit} ${work} at once. Please try again in a moment.`,
  },
  service_unavailable: { status: 503, message: "We can't do that just now. Please try again in a moment." },
};
