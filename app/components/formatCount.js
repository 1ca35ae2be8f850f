const countFormat = new Intl.NumberFormat('en-GB');

export const formatCount = (count) => countFormat.format(count);

export function formatProductCount(count) {
  return `${formatCount(count)} ${count === 1 ? 'product' : 'products'}`;
}
