/** Returns the PushSender result for an HTTP `status` that a retry would repeat, and throws for any other. */
export function classifyPushFailure(logger, { service, status, reason }) {
  const isPermanent = status >= 400 && status < 500 && ![408, 429].includes(status);
  if (!isPermanent)
    throw new Error(`${service} did not accept the push (status ${status}, reason ${reason})`);
  logger.warn({ service, status, reason }, 'push rejected');
  return { status: 'rejected' };
}
