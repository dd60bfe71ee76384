-- Up Migration

CREATE TABLE logbook_entries (
  id text PRIMARY KEY,
  block_id text NOT NULL REFERENCES blocks,
  author_id text NOT NULL REFERENCES staff,
  topic text NOT NULL,
  activities text NOT NULL,
  note text,
  sync_state text NOT NULL DEFAULT 'pending' CHECK (sync_state IN ('pending', 'synced', 'failed')),
  portal_ref text,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON logbook_entries (block_id);
