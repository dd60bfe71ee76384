-- Up Migration

CREATE TABLE links (
  id text PRIMARY KEY,
  group_name text NOT NULL,
  title text NOT NULL,
  url text NOT NULL,
  authenticated boolean NOT NULL
);

-- Kept here so that any process can validate a ticket, and only one can spend it.
CREATE TABLE link_tickets (
  ticket text PRIMARY KEY,
  session_id text NOT NULL REFERENCES sessions ON DELETE CASCADE,
  service text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON link_tickets (session_id);
