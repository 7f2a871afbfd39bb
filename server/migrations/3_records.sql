-- In these four tables a row with `deleted` set is the record's tombstone.

CREATE TABLE sites (
  station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  antenna_height_m float8,
  operator_name text,
  operator_phone text,
  recipient_emails text[] NOT NULL,
  notes text NOT NULL,
  active boolean NOT NULL,
  updated_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  change_number bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (station_id, id)
);
CREATE INDEX ON sites (station_id, change_number);

CREATE TABLE units (
  station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  mast_height_m float8,
  notes text NOT NULL,
  updated_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  change_number bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (station_id, id)
);
CREATE INDEX ON units (station_id, change_number);

CREATE TABLE recipients (
  station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
  id uuid NOT NULL,
  email text NOT NULL,
  label text NOT NULL,
  is_default boolean NOT NULL,
  updated_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  change_number bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (station_id, id)
);
CREATE INDEX ON recipients (station_id, change_number);

CREATE TABLE shots (
  station_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid,
  unit_id uuid,
  user_id uuid,
  lat float8,
  lon float8,
  accuracy_m float8,
  bearing_true_deg float8,
  distance_m float8,
  taken_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  change_number bigint NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  quality smallint,
  outcome text,
  failure_reason text,
  channel text,
  note text,
  PRIMARY KEY (station_id, id),
  CHECK (deleted OR (site_id, lat, lon, distance_m, taken_at, outcome, note) IS NOT NULL),
  CONSTRAINT shot_site FOREIGN KEY (station_id, site_id) REFERENCES sites ON DELETE CASCADE
);
CREATE INDEX ON shots (station_id, change_number);
CREATE INDEX ON shots (station_id, taken_at, id) WHERE NOT deleted;

-- `updated_at` is a record's version, so two writes in one millisecond must still differ.
CREATE FUNCTION later_than(previous timestamptz) RETURNS timestamptz LANGUAGE sql AS $$
  SELECT greatest(clock_timestamp(), previous + interval '1 millisecond')
$$;

-- A shot can wait on a phone while its site or unit is deleted. A trigger settles that because it reads afresh
-- once the station's lock is held, which the statement that waited for the lock cannot.
CREATE FUNCTION settle_shot_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  site_is_deleted boolean;
BEGIN
  SELECT (SELECT deleted FROM sites WHERE station_id = NEW.station_id AND id = NEW.site_id),
         (SELECT id FROM units WHERE station_id = NEW.station_id AND id = NEW.unit_id AND NOT deleted)
  INTO site_is_deleted, NEW.unit_id;

  IF site_is_deleted THEN
    UPDATE sites
    SET deleted = false, active = false, updated_at = later_than(updated_at), change_number = NEW.change_number
    WHERE station_id = NEW.station_id AND id = NEW.site_id;
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER settle_references BEFORE INSERT ON shots FOR EACH ROW EXECUTE FUNCTION settle_shot_references();
