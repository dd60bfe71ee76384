-- Up Migration

CREATE TABLE logbook_entries (
  id text PRIMARY KEY,
  block_id text NOT NULL REFERENCES blocks,
  author_id text NOT NULL REFERENCES staff,
  topic text NOT NULL,
  activities text NOT NULL,
  note text,
  sync_state text NOT NULL DEFAULT 'pending' CHECK (sync_state IN ('pending', 'synced', 'failed')),
  portal_ref text CHECK (portal_ref IS NOT NULL OR sync_state <> 'synced'),
  sync_error text,
  first_synced_at timestamptz,
  updated_at timestamptz NOT NULL,
  -- The outbox's columns, which platform/outbox.ts describes.
  due_at timestamptz,
  failures integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 0,
  leased_until timestamptz
);
CREATE INDEX ON logbook_entries (block_id);
CREATE INDEX ON logbook_entries (due_at) WHERE due_at IS NOT NULL;
