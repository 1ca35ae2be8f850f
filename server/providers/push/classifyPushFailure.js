// The reasons, from APNs and FCM, that are about one token or message. Any other may be the server's credentials.
const PERMANENT_REASONS = ['BadDeviceToken', 'PayloadTooLarge', 'INVALID_ARGUMENT'];

/** Returns the PushSender result for a failure that a retry would repeat, and throws for any other. */
export function classifyPushFailure(logger, { service, status, reason }) {
  if (!PERMANENT_REASONS.includes(reason))
    throw new Error(`${service} did not accept the push (status ${status}, reason ${reason})`);
  logger.warn({ service, status, reason }, 'push rejected');
  return { status: 'rejected' };
}
