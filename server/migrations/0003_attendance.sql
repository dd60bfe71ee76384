-- Up Migration

-- A block's row is the lock for everything in it: whoever changes its state, code or marks locks the
-- row first and raises `revision`, which is what wakes live rosters. The spare room in each page lets
-- those updates skip the indexes.
CREATE TABLE blocks (
  id text PRIMARY KEY,
  -- Sorted. A block keeps its sections when they are later merged or parted.
  section_ids text[] NOT NULL,
  date date NOT NULL,
  block_no smallint NOT NULL,
  start_time text NOT NULL,
  end_time text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  room text NOT NULL,
  -- `incomplete` is never stored: it follows from these states and the clock.
  state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'open', 'closed', 'holiday', 'cancelled')),
  opened_at timestamptz,
  revision integer NOT NULL DEFAULT 0,
  -- Kept on this row so that a check-in that waited for the lock sees a code that has just ended.
  code text,
  code_issued_at timestamptz,
  code_expires_at timestamptz,
  CHECK (code IS NULL OR state = 'open')
) WITH (fillfactor = 80);
CREATE INDEX ON blocks USING gin (section_ids) WITH (fastupdate = off);
CREATE INDEX ON blocks (date);

-- Every code ever issued, so that none is issued twice and an old one is told from an unknown one.
CREATE TABLE attendance_codes (
  code text PRIMARY KEY,
  block_id text REFERENCES blocks ON DELETE SET NULL
);
CREATE INDEX ON attendance_codes (block_id);

CREATE TABLE marks (
  block_id text NOT NULL REFERENCES blocks,
  student_id text NOT NULL REFERENCES students,
  -- NULL once cleared. The row stays, so that an older change that arrives late still loses.
  status text CHECK (status IN ('present', 'absent', 'justified')),
  source text NOT NULL CHECK (source IN ('code', 'manual')),
  automatic boolean NOT NULL DEFAULT false,
  marked_at timestamptz NOT NULL,
  manual_at timestamptz,
  manual_change_id text,
  checked_in_at timestamptz,
  device_id text,
  -- The block's revision when the mark last changed.
  revision integer NOT NULL,
  PRIMARY KEY (block_id, student_id)
);

CREATE TABLE mark_changes (
  block_id text NOT NULL REFERENCES blocks,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  student_id text NOT NULL,
  status text,
  source text NOT NULL,
  automatic boolean NOT NULL DEFAULT false,
  author_id text NOT NULL,
  marked_at timestamptz NOT NULL,
  -- Set for a teacher's change, by which a resent one is known.
  change_id text,
  -- A conditional change that did not apply. It is kept only so that resending it stays harmless.
  skipped boolean NOT NULL DEFAULT false,
  PRIMARY KEY (block_id, sequence)
);
