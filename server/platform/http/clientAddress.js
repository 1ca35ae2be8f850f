import ipaddr from 'ipaddr.js';

/** Identifies the client of a request. An IPv6 subscriber controls a whole /64, which counts as one address. */
export function getClientAddress({ request }) {
  if (!ipaddr.isValid(request.ip)) return String(request.ip);
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv4' ? address.toString() : `${address.parts.slice(0, 4).join(':')}/64`;
}
