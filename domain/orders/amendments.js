/** The kinds of change that staff make to an order other than its status. */
export const AMENDMENT_LABELS = {
  removal: 'Items removed',
  deliveryDate: 'Delivery day changed',
  deliveryAddress: 'Delivery address changed',
  tracking: 'Tracking updated',
  payment: 'Invoice payment',
};
