CREATE TABLE messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- While this lies ahead, one server process is talking to SMTP about the message.
  claimed_until timestamptz NOT NULL,
  -- The answer given when SMTP accepted it; null until then.
  receipt json,
  PRIMARY KEY (user_id, id)
);
