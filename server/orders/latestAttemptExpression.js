/** An SQL expression for the latest payment attempt of the row in `orders`, as the API presents it. */
export const LATEST_ATTEMPT_EXPRESSION = `(SELECT json_build_object('id', id, 'method', method, 'status', status,
    'cardId', card_id, 'cardBrand', card_brand, 'cardLast4', card_last4, 'cardNickname', card_nickname,
    'actionUrl', action_url, 'declineReason', decline_reason, 'createdAt', created_at,
    'isApplicationOpen', is_application_open)
  FROM payment_attempts WHERE order_id = orders.id ORDER BY sequence_number DESC LIMIT 1)`;
