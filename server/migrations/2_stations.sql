CREATE TABLE stations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  join_code text NOT NULL UNIQUE,
  passcode_hash text NOT NULL,
  passcode_version int NOT NULL DEFAULT 1,
  magnetic_declination_deg float8,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Every write takes its change number from here. The row lock makes the numbers commit in order.
  last_change bigint NOT NULL DEFAULT 1,
  -- The last change to the station itself or to its members.
  profile_change bigint NOT NULL DEFAULT 1
) WITH (fillfactor = 50);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  -- An ended membership stays, so that its shots keep their author's name.
  ended boolean NOT NULL DEFAULT false,
  barred_passcode_version int,
  UNIQUE (station_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- Keyed by the code as typed, so that an unknown code behaves like a real one.
CREATE TABLE join_failures (
  join_code text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  failures int NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (join_code, user_id)
);

-- Restoring a dump rewrites this row under a new transaction and table id, which renews the epoch unasked.
CREATE TABLE feed_seed (seed uuid NOT NULL DEFAULT gen_random_uuid());
INSERT INTO feed_seed DEFAULT VALUES;
CREATE VIEW feed_epoch AS SELECT left(md5(concat(seed, xmin, tableoid)), 8) AS epoch FROM feed_seed LIMIT 1;
