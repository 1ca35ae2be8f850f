-- Up Migration
DROP INDEX orders_awaiting_payment;
CREATE INDEX orders_pending ON orders (user_id) WHERE status = 'pending';
