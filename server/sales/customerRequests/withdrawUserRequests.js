import { changeRequestStatus, getLockedRequest } from './requestLifecycle.js';

/** Withdraws the open requests of `type` of an account that is being deleted, whose row the caller has locked. */
export async function withdrawUserRequests(context, transaction, type, userId) {
  const change = { status: type.withdrawnStatus, note: 'Withdrawn: the customer deleted their account.' };
  const isOpen = (request) => type.canTransition(request, change.status);
  const openStatuses = Object.keys(type.statuses).filter((status) => isOpen({ status }));
  for (const { id } of await type.queries.listUserRequestIds(transaction, userId, openStatuses)) {
    const request = await getLockedRequest(transaction, type, { id, userId });
    if (isOpen(request)) await changeRequestStatus(context, transaction, type, request, change);
  }
}
