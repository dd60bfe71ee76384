-- Up Migration

CREATE TABLE events (
  id text PRIMARY KEY,
  title text NOT NULL,
  description text NOT NULL,
  starts_at timestamptz NOT NULL,
  place text NOT NULL
);
CREATE INDEX ON events (starts_at);

CREATE TABLE outreach_activities (
  id text PRIMARY KEY,
  title text NOT NULL,
  description text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  place text NOT NULL,
  capacity integer NOT NULL,
  -- On this row, so that one conditional update both checks for a place and takes it.
  participant_ids text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON outreach_activities (ends_at);

CREATE TABLE points_of_interest (
  id text PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('building', 'campus', 'faculty', 'other')),
  campus text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  address_text text NOT NULL
);

CREATE TABLE menu_weeks (
  id text PRIMARY KEY,
  site_name text NOT NULL,
  week_start date NOT NULL,
  days jsonb NOT NULL,
  UNIQUE (site_name, week_start)
);
