-- Up Migration

-- Keeps a demo from opening a real university's data, and the reverse.
CREATE TABLE database_stamp (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  mode text NOT NULL CHECK (mode IN ('demo', 'production'))
);

-- What a demo remembers between starts. Empty in production.
CREATE TABLE demo_state (
  key text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE terms (
  id text PRIMARY KEY,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  attendance_from date
);

CREATE TABLE block_times (
  block_no smallint PRIMARY KEY CHECK (block_no BETWEEN 1 AND 9),
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time > start_time)
);
INSERT INTO block_times VALUES
  (1, '08:15', '09:35'), (2, '09:50', '11:10'), (3, '11:25', '12:45'),
  (4, '13:45', '15:05'), (5, '15:20', '16:40'), (6, '16:55', '18:15'),
  (7, '18:45', '20:05'), (8, '20:05', '21:25'), (9, '21:25', '22:45');

CREATE TABLE holidays (
  id text PRIMARY KEY,
  date date NOT NULL UNIQUE,
  local_name text NOT NULL
);

CREATE TABLE staff (
  id text PRIMARY KEY,
  -- Deferred, so that one import can swap two people's usernames.
  username text NOT NULL UNIQUE DEFERRABLE INITIALLY DEFERRED,
  name text NOT NULL,
  staff_number text NOT NULL,
  unit text NOT NULL,
  role text NOT NULL CHECK (role IN ('academic', 'official')),
  card_valid_until date NOT NULL,
  photo_url text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE students (
  id text PRIMARY KEY,
  family_names text NOT NULL,
  given_names text NOT NULL,
  username text
);
CREATE INDEX ON students (username);

CREATE TABLE sections (
  id text PRIMARY KEY,
  term_id text NOT NULL REFERENCES terms,
  code text NOT NULL,
  name text NOT NULL,
  section text NOT NULL,
  merge_group text,
  -- A course is one section, or a term's sections with the same merge group.
  course_id text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN merge_group IS NULL THEN 's:' || id
         ELSE 'g' || length(term_id)::text || ':' || term_id || merge_group END
  ) STORED
);
CREATE INDEX ON sections (course_id);
CREATE INDEX ON sections (term_id);

CREATE TABLE teaching (
  section_id text NOT NULL REFERENCES sections,
  staff_id text NOT NULL REFERENCES staff,
  PRIMARY KEY (section_id, staff_id)
);
CREATE INDEX ON teaching (staff_id);

-- Every teacher of one section of a course sees all its sections.
CREATE VIEW course_teaching AS
SELECT teaching.staff_id, merged.id AS section_id
FROM teaching
JOIN sections AS taught ON taught.id = teaching.section_id
JOIN sections AS merged ON merged.course_id = taught.course_id;

CREATE TABLE schedule_slots (
  section_id text NOT NULL REFERENCES sections,
  -- A weekday from '1' (Monday) to '6', or the YYYY-MM-DD of a single make-up block.
  day text NOT NULL,
  block_no smallint NOT NULL REFERENCES block_times,
  room text NOT NULL,
  own_section_only boolean NOT NULL DEFAULT false,
  PRIMARY KEY (section_id, day, block_no)
);

-- A student who leaves and comes back has a row for each stay.
CREATE TABLE enrolments (
  section_id text NOT NULL REFERENCES sections,
  student_id text NOT NULL REFERENCES students,
  from_date date NOT NULL,
  to_date date,
  PRIMARY KEY (section_id, student_id, from_date)
);
