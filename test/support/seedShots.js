/** Gives a station a long history of varied shots, spread over its sites, units and members, straight in the database. */
export const seedShots = (db, stationId, count) =>
  db.rows(
    `WITH numbers AS (
       UPDATE stations SET last_change = last_change + $2::int WHERE id = $1 RETURNING last_change - $2 AS before
     ), held AS (
       SELECT array(SELECT id FROM sites WHERE station_id = $1) AS sites,
              array(SELECT id FROM units WHERE station_id = $1) AS units,
              array(SELECT user_id FROM memberships WHERE station_id = $1) AS users
     )
     INSERT INTO shots (station_id, id, site_id, unit_id, user_id, lat, lon, accuracy_m, bearing_true_deg, distance_m,
                        outcome, failure_reason, quality, channel, note, taken_at, updated_at, change_number)
     SELECT $1, gen_random_uuid(), sites[ceil(random() * cardinality(sites))], units[ceil(random() * cardinality(units))],
            users[ceil(random() * cardinality(users))],
            round((39.5 + random())::numeric, 6), round((-75.8 + random())::numeric, 6), ceil(random() * 20),
            round((random() * 360)::numeric, 4), round((random() * 90000)::numeric, 1),
            CASE WHEN n % 5 = 0 THEN 'failed' ELSE 'success' END, CASE WHEN n % 5 = 0 THEN 'blocked_path' END,
            ceil(random() * 5), 'A' || ceil(random() * 7), CASE WHEN n % 3 = 0 THEN 'Park by gate ' || n ELSE '' END,
            taken_at, taken_at + random() * interval '20 seconds', before + n
     FROM numbers, held, (
       SELECT n, now() - ($2 - n + 1 + random()) * interval '1 hour' AS taken_at FROM generate_series(1, $2) AS n
     ) AS series`,
    [stationId, count]
  )
