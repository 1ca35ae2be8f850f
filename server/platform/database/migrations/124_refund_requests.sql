-- Up Migration
-- True once the provider may have received the refund, after which its amount is fixed.
ALTER TABLE refunds ADD COLUMN is_requested boolean NOT NULL DEFAULT true;
ALTER TABLE refunds ALTER COLUMN is_requested SET DEFAULT false;
