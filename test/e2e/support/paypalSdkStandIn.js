/**
 * Runs in the browser in place of PayPal's Web SDK v6, and follows the types in @paypal/paypal-js 12.
 * Its events omit the state of the optional name field.
 * The test provides `submitHostedCard(setupToken, cardNumber)`, which returns the submission's state.
 */
const VALUE_PATTERNS = { number: /^\d{16}$/, expiry: /^\d\d\/\d\d$/, cvv: /^\d{3,4}$/ };

function createSession() {
  const inputs = {};
  const listeners = {};

  function emitEvent(eventName, sender) {
    const states = Object.entries(VALUE_PATTERNS).map(([type, pattern]) => [
      type,
      { isEmpty: !inputs[type].value, isValid: pattern.test(inputs[type].value) },
    ]);
    listeners[eventName]?.({ sender, data: { ...Object.fromEntries(states), emittedBy: sender } });
  }

  return {
    createCardFieldsComponent({ type, placeholder, ariaLabel, style }) {
      const input = Object.assign(document.createElement('input'), { placeholder, ariaLabel });
      Object.assign(input.style, style.input, { margin: 0 });
      input.addEventListener('input', () => emitEvent('change', type));
      input.addEventListener('blur', () => emitEvent('blur', type));
      inputs[type] = input;
      return input;
    },
    on: async (eventName, listener) => void (listeners[eventName] = listener),
    submit: async (vaultSetupToken) => ({
      state: await window.submitHostedCard(vaultSetupToken, inputs.number.value),
      data: { vaultSetupToken },
    }),
  };
}

window.paypal = {
  createInstance: async ({ clientId, components }) => ({
    findEligibleMethods: async ({ currencyCode }) => ({
      isEligible: (method) => Boolean(clientId) && currencyCode === 'GBP' && method === 'advanced_cards',
    }),
    ...(components.includes('card-fields') && { createCardFieldsSavePaymentSession: createSession }),
  }),
};
