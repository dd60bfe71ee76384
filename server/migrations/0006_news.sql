-- Up Migration

-- Attendance alerts are not here: they are derived from blocks when the feed is read.
CREATE TABLE news (
  id text PRIMARY KEY,
  title text NOT NULL,
  body text NOT NULL,
  source_portal text NOT NULL,
  source_ref text NOT NULL,
  published_at timestamptz NOT NULL,
  validated boolean NOT NULL DEFAULT false,
  -- The outbox's columns, which platform/outbox.ts describes.
  due_at timestamptz,
  failures integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 0,
  leased_until timestamptz
);
CREATE INDEX ON news (published_at, id);
CREATE INDEX ON news (due_at) WHERE due_at IS NOT NULL;
