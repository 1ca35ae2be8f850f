import { buildDecisionPage, buildRedirect, readDecision } from '../decisionPage.js';
import { AUTHENTICATION_BY_DECISION, generateId } from './responses.js';

/** Returns the routes of the pages behind an order's `payer-action` link. */
export function createPayerPages(orders, { getOrderRequest, completePayerAction }) {
  function showWalletPage({ query }) {
    const [{ amount, shipping }] = orders.get(query.token).purchase_units;
    const addressLines = [shipping.name.full_name, ...Object.values(shipping.address)];
    return buildDecisionPage('PayPal', [amount.value, addressLines.join(', ')], ['approve']);
  }

  function submitWalletPage({ query: { token } }) {
    completePayerAction(token);
    const { return_url: returnUrl } = getOrderRequest(token).payment_source.paypal.experience_context;
    return buildRedirect(returnUrl, { token, PayerID: generateId() });
  }

  /** The return from 3-D Secure goes to the link's `redirect_uri`, and does not name the order. */
  function submitChallengePage(request) {
    const authenticationResult = AUTHENTICATION_BY_DECISION[readDecision(request)];
    completePayerAction(request.query.cart_id, { authenticationResult });
    return buildRedirect(request.query.redirect_uri);
  }

  return {
    'GET /checkoutnow': showWalletPage,
    'POST /checkoutnow': submitWalletPage,
    'GET /webapps/helios': () => buildDecisionPage('3-D Secure', [], Object.keys(AUTHENTICATION_BY_DECISION)),
    'POST /webapps/helios': submitChallengePage,
  };
}
