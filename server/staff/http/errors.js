export const staffErrors = {
  cross_site_request: {
    status: 403,
    message: 'That form was sent from another site, so nothing was changed.',
  },
  form_expired: {
    status: 403,
    message: 'That form had expired, so nothing was changed. Open the page again.',
  },
  email_not_waiting: {
    status: 409,
    message: 'That email had already been sent or discarded, or is being sent now.',
  },
  no_failed_emails: { status: 409, message: 'No failed email was left to try again.' },
};
