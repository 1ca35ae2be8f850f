-- Up Migration
ALTER TABLE public_sector_requests
  ADD COLUMN number text NOT NULL UNIQUE GENERATED ALWAYS AS ('PS-' || (10000 + sequence_number)::text) STORED,
  DROP CONSTRAINT public_sector_requests_status_check,
  ADD CHECK (status IN ('submitted', 'approved', 'declined', 'revoked', 'withdrawn'));
DROP INDEX public_sector_requests_status_sequence_number_idx;
CREATE INDEX ON public_sector_requests (status, created_at, id);

-- Until this date, a shortfall of the quote's goods is sold as a back-order.
ALTER TABLE quotes ADD COLUMN stock_expected_on date;

-- From now on a cancellation ends its lease request and its quote. These statements apply the earlier ones.
WITH cancelled AS (
  UPDATE lease_requests SET status = 'withdrawn' FROM status_events AS event
  WHERE lease_requests.status = 'approved' AND event.resource_id = order_id AND event.status = 'cancelled'
  RETURNING lease_requests.id, event.staff_id, event.created_at
)
INSERT INTO status_events (resource_id, status, staff_id, created_at)
SELECT id, 'withdrawn', staff_id, created_at FROM cancelled;

WITH closed AS (
  UPDATE quotes SET status = 'declined'
  FROM orders JOIN status_events AS event ON event.resource_id = orders.id AND event.status = 'cancelled'
  WHERE quotes.status = 'accepted' AND orders.quote_id = quotes.id AND event.staff_id IS NOT NULL
    AND (orders.po_number IS NOT NULL
      OR EXISTS (SELECT FROM status_events WHERE resource_id = orders.id AND status IN ('paid', 'processing')))
    AND NOT EXISTS (SELECT FROM orders WHERE quote_id = quotes.id AND status <> 'cancelled')
    AND NOT EXISTS (SELECT FROM status_events WHERE resource_id = quotes.id AND id > event.id)
  RETURNING quotes.id, orders.number, event.staff_id, event.created_at
)
INSERT INTO status_events (resource_id, status, note, staff_id, created_at)
SELECT id, 'declined', 'We cancelled order ' || number || ', so this quote is closed.', staff_id, created_at FROM closed;
