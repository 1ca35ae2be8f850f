export const addressErrors = {
  address_changed: {
    status: 409,
    message: 'This address has changed since you opened it. Check it, then try again.',
  },
  too_many_addresses: {
    status: 422,
    message: ({ limit }) => `An account can hold ${limit} addresses. Remove one that you no longer use.`,
  },
};
