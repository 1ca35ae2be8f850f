-- Up Migration
CREATE SEQUENCE customer_review_numbers START 10001;

-- Imported reviews are in products.reviews, which an import replaces.
CREATE TABLE customer_reviews (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE DEFAULT 'RV-' || nextval('customer_review_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('submitted', 'published', 'rejected')),
  -- The product or variant that was received, so that its review follows it into or out of a family.
  product_id uuid NOT NULL REFERENCES products,
  order_id uuid NOT NULL REFERENCES orders,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  author_display text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, product_id)
);
CREATE INDEX ON customer_reviews (status, created_at, id);
CREATE INDEX customer_reviews_published ON customer_reviews (product_id) WHERE status = 'published';
