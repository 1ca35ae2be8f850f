export function getAddressLines({ line1, line2, town, postcode }) {
  return [line1, line2, town, postcode].filter(Boolean);
}

export function formatAddress(address) {
  return getAddressLines(address).join(', ');
}
