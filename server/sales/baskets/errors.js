export const basketErrors = {
  basket_conflict: { status: 409, message: 'Your basket has changed on another device.' },
  basket_already_ordered: {
    status: 409,
    message: ({ orderNumber }) =>
      `These items are already on your order ${orderNumber}. Check it before you order them again.`,
  },
};
