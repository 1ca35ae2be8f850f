-- Up Migration
-- A row is deleted once the mail server has accepted its email.
CREATE TABLE outgoing_emails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  recipient citext NOT NULL,
  subject text NOT NULL,
  body text,
  -- The { kind, id } of the parts that are rendered when the email is sent.
  deferred_content jsonb,
  failure_count integer NOT NULL DEFAULT 0,
  last_error text,
  created_at timestamptz NOT NULL,
  next_attempt_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON outgoing_emails (next_attempt_at, sequence_number);

-- Takes over the unsent emails of the job queue, including those that it had given up on, and removes every
-- recipient's address from it.
DO $$
BEGIN
  IF to_regclass('pgboss.job') IS NULL THEN RETURN; END IF;

  INSERT INTO outgoing_emails (recipient, subject, body, created_at)
  SELECT data ->> 'to', data ->> 'subject', data ->> 'text', created_on
  FROM (
    SELECT name, state, data, created_on FROM pgboss.job
    UNION ALL SELECT name, state, data, created_on FROM pgboss.archive
  ) AS jobs
  WHERE name = 'send-email' AND state NOT IN ('completed', 'cancelled') ORDER BY created_on;

  INSERT INTO outgoing_emails (recipient, subject, deferred_content, created_at)
  SELECT email, 'Reset your Hob & Hatch password', jsonb_build_object('kind', 'passwordReset', 'id', users.id),
    max(created_on)
  FROM pgboss.job JOIN users ON email = (data ->> 'email')::citext AND deleted_at IS NULL
  WHERE job.name = 'send-password-reset' AND state < 'completed' GROUP BY users.id;

  DELETE FROM pgboss.archive WHERE name IN ('send-email', 'send-password-reset');
  DELETE FROM pgboss.job WHERE name IN ('send-email', 'send-password-reset');
END $$;
