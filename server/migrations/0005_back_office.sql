-- Up Migration

CREATE TABLE admins (
  username text PRIMARY KEY,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('content', 'registrar'))
);
