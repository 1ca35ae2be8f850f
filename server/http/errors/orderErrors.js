export const orderErrors = {
  cross_site_request: {
    status: 403,
    message: 'That form was sent from another site, so nothing was changed.',
  },
  form_expired: { status: 403, message: 'That form had expired, so nothing was changed. Send it again.' },
  invalid_status_change: {
    status: 409,
    message: 'This has moved on since you opened it. Refresh to see where it is now.',
  },
};
