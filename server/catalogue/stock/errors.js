export function describeStockShortages(shortages) {
  return shortages
    .map(({ sku, requiredQty, availableQty }) => `${sku} needs ${requiredQty} and has ${availableQty}`)
    .join('; ');
}

export const stockErrors = {
  goods_not_on_hand: {
    status: 409,
    message: ({ shortages }) =>
      `This order’s goods aren’t all on hand: ${describeStockShortages(shortages)}. Update the stock when they arrive.`,
  },
};
