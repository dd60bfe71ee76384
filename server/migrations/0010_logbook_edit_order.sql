-- Up Migration

-- When its author wrote the text that stands, which can be long before it arrived.
ALTER TABLE logbook_entries ADD COLUMN edited_at timestamptz;
