export const basketErrors = {
  basket_conflict: { status: 409, message: 'Your basket has changed on another device.' },
};
