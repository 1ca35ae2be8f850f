export const serviceFormErrors = {
  photo_too_many_pixels: {
    status: 413,
    message: ({ limitPixels }) => `That photo is too large. The limit is ${limitPixels / 1e6} megapixels.`,
  },
  photo_unsupported: { status: 422, message: 'We couldn’t read that photo. Use a JPEG or PNG.' },
  too_many_photos: {
    status: 409,
    message: ({ limit }) =>
      `You can have up to ${limit} photos that aren’t on a sent form. Send this form without more, or contact us.`,
  },
  photos_missing: {
    status: 422,
    message: 'Some photos need uploading again. Retry or remove them, then send.',
  },
  form_not_open: { status: 422, message: ({ message }) => message },
  return_already_requested: {
    status: 409,
    message: ({ returnableQty }) =>
      returnableQty === 0
        ? 'You have already asked to return this item. Follow it under Returns and claims.'
        : `You have already asked to return all but ${returnableQty} of this item.`,
  },
  form_quantity_exceeded: {
    status: 422,
    message: ({ orderedQty }) =>
      orderedQty === 0
        ? 'That item was taken off this order.'
        : `This order has only ${orderedQty} of that item.`,
  },
  restock_exceeds_return: {
    status: 422,
    message: ({ restockableQty }) =>
      restockableQty === 0
        ? 'This form has no accepted units to put back into stock.'
        : `Only ${restockableQty} of this return can still go back into stock.`,
  },
};
