-- Up Migration

CREATE TABLE student_alerts (
  id text PRIMARY KEY,
  sender_id text NOT NULL REFERENCES staff,
  section_ids text[] NOT NULL,
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The block that it cancelled.
  block_id text REFERENCES blocks ON DELETE SET NULL,
  untold_section_ids text[] NOT NULL,
  sent_at timestamptz NOT NULL,
  recipients integer NOT NULL,
  unreached_student_ids text[] NOT NULL,
  -- The outbox's columns, which platform/outbox.ts describes.
  due_at timestamptz,
  failures integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 0,
  leased_until timestamptz
);
CREATE INDEX ON student_alerts (block_id) WHERE block_id IS NOT NULL;
CREATE INDEX ON student_alerts (due_at) WHERE due_at IS NOT NULL;

-- Senders queue on these rows, which keeps the daily limit exact.
CREATE TABLE alert_counts (
  section_id text NOT NULL REFERENCES sections,
  day date NOT NULL,
  sent integer NOT NULL,
  PRIMARY KEY (section_id, day)
);
