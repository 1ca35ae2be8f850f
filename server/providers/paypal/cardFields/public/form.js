/* global document, getComputedStyle, location, paypal */

const form = document.querySelector('form');
const { clientId, currency, tokenPath, returnPath, submissionLimit } = form.dataset;

const MESSAGES = {
  unavailable:
    "The card form didn't load. Check your connection and try again, or choose another way to pay.",
  canceled: "Your bank's check was cancelled. Select Continue to try again.",
  unreachable: "We couldn't reach our payment provider. Check your connection and select Continue again.",
  ended: 'This page can no longer be used. Select Cancel and add your card again from the app.',
  failed: "We couldn't verify this card. Check the details, or try another card.",
  limited: `You have tried ${submissionLimit} times. Select Cancel and add your card again from the app.`,
};
const STATE_BY_HTTP_STATUS = { 404: 'ended', 429: 'limited' };

const fields = [...form.querySelectorAll('.field')];
const requiredFields = fields.filter((field) => field.querySelector('.field-error'));
const submitButton = form.querySelector('button');
const reloadButton = document.querySelector('#reload');
const message = document.querySelector('#message');

/** The data of PayPal's latest event, which holds `{ isValid, isEmpty }` under each field's type. */
let fieldStates = {};

function showMessage(text) {
  message.textContent = text;
  message.hidden = !text;
  if (text) message.scrollIntoView({ block: 'nearest' });
}

function setSubmitting(isSubmitting) {
  submitButton.disabled = isSubmitting;
  submitButton.textContent = isSubmitting ? 'Checking your card…' : 'Continue';
}

function isFieldValid(field) {
  return Boolean(fieldStates[field.dataset.type]?.isValid);
}

function updateFieldError(field) {
  field.querySelector('.field-error').hidden = isFieldValid(field);
}

/** The inputs are inside PayPal's frames, where the page's stylesheet and fonts do not apply. */
function buildInputStyle() {
  const getColor = (name) => getComputedStyle(form).getPropertyValue(`--${name}`).trim();
  return {
    input: {
      height: '52px',
      padding: '0 14px',
      border: `1px solid ${getColor('field-border')}`,
      borderRadius: '14px',
      background: getColor('surface'),
      color: getColor('text'),
      fontFamily: 'system-ui, sans-serif',
      fontSize: '16px',
    },
    'input::placeholder': { color: getColor('text-secondary') },
    'input.focus': { border: `2px solid ${getColor('primary')}`, outline: 'none' },
    'input.invalid': { border: `2px solid ${getColor('danger')}` },
  };
}

function mountField(session, field) {
  const { type, label, placeholder } = field.dataset;
  const options = { type, placeholder, ariaLabel: label, style: buildInputStyle() };
  field.querySelector('.field-frame').append(session.createCardFieldsComponent(options));
}

function handleChange(event) {
  fieldStates = event.data;
  requiredFields.filter(isFieldValid).forEach(updateFieldError);
}

function handleBlur(event) {
  handleChange(event);
  const field = requiredFields.find(({ dataset }) => dataset.type === event.sender);
  if (field && !fieldStates[event.sender].isEmpty) updateFieldError(field);
}

/** Submits the fields with a new setup token, and returns 'succeeded' or a key of MESSAGES. */
async function submitWithNewToken(session) {
  const response = await fetch(tokenPath, { method: 'POST' }).catch(() => undefined);
  if (!response?.ok) return STATE_BY_HTTP_STATUS[response?.status] ?? 'unreachable';
  const { setupToken } = await response.json();
  return (await session.submit(setupToken)).state;
}

async function submitCard(session) {
  if (submitButton.disabled) return;
  showMessage('');
  requiredFields.forEach(updateFieldError);
  if (!requiredFields.every(isFieldValid)) return;

  setSubmitting(true);
  const state = await submitWithNewToken(session).catch(() => 'failed');
  // The server reads the result from PayPal, and trusts nothing from this page.
  if (state === 'succeeded') location.assign(returnPath);
  else showMessage(MESSAGES[state] ?? MESSAGES.failed);
  setSubmitting(state === 'succeeded');
}

async function initializeForm() {
  const sdk = await paypal.createInstance({ clientId, components: ['card-fields'], locale: 'en-GB' });
  const methods = await sdk.findEligibleMethods({ currencyCode: currency });
  if (!methods.isEligible('advanced_cards'))
    throw new Error('the account is not eligible for advanced_cards');

  const session = sdk.createCardFieldsSavePaymentSession();
  fields.forEach((field) => mountField(session, field));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    submitCard(session);
  });
  await Promise.all([
    session.on('change', handleChange),
    session.on('validitychange', handleChange),
    session.on('blur', handleBlur),
    session.on('inputsubmit', () => submitCard(session)),
  ]);
  setSubmitting(false);
}

reloadButton.addEventListener('click', () => location.reload());
initializeForm().catch((error) => {
  console.error(error);
  form.hidden = true;
  reloadButton.hidden = false;
  showMessage(MESSAGES.unavailable);
});
