-- Up Migration

CREATE TABLE sessions (
  id text PRIMARY KEY,
  staff_id text NOT NULL REFERENCES staff,
  -- The oldest refresh token that is still good.
  generation integer NOT NULL DEFAULT 0,
  id_key_id text NOT NULL UNIQUE,
  id_key_secret text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (staff_id);
CREATE INDEX ON sessions (expires_at);

-- Wrong passwords and wrong codes. They are counted here so that every process sees the same count.
CREATE TABLE failed_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  subject text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON failed_attempts (subject, kind, failed_at);
