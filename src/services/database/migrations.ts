/** Entry n takes the schema from user_version n to n + 1. Columns are named like the fields of their records. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE rides (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    status TEXT NOT NULL CHECK (status IN ('recording', 'paused', 'autoPaused', 'finished')),
    distanceM REAL NOT NULL,
    movingTimeS REAL NOT NULL,
    elapsedTimeS REAL NOT NULL,
    stopCount INTEGER NOT NULL,
    avgSpeedMps REAL NOT NULL,
    maxSpeedMps REAL,
    gainM REAL,
    lossM REAL,
    minLat REAL,
    minLon REAL,
    maxLat REAL,
    maxLon REAL,
    pointCount INTEGER NOT NULL
  );
  -- Covers the order and the totals of the ride list.
  CREATE INDEX ridesByStart ON rides (startedAt, id, distanceM, movingTimeS);
  -- Every open ride has the same key here, so a second one violates the constraint.
  CREATE UNIQUE INDEX singleOpenRide ON rides (status <> 'finished') WHERE status <> 'finished';

  -- The reference is deferred because an import writes the points first and derives the ride from them.
  CREATE TABLE trackPoints (
    rideId TEXT NOT NULL REFERENCES rides (id) DEFERRABLE INITIALLY DEFERRED,
    seq INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    speedMps REAL,
    accuracyM REAL NOT NULL,
    segment INTEGER NOT NULL,
    PRIMARY KEY (rideId, seq)
  ) WITHOUT ROWID;

  -- The key includes rideId, so that a stop from a backup cannot replace a stop of another ride.
  CREATE TABLE stops (
    id TEXT NOT NULL,
    rideId TEXT NOT NULL REFERENCES rides (id),
    startT INTEGER NOT NULL,
    endT INTEGER,
    lat REAL,
    lon REAL,
    auto INTEGER NOT NULL,
    PRIMARY KEY (rideId, id)
  ) WITHOUT ROWID;

  -- thumbnailRoute comes first, so that reading it skips the overflow pages of mapRoute.
  CREATE TABLE routes (
    rideId TEXT NOT NULL PRIMARY KEY REFERENCES rides (id),
    thumbnailRoute TEXT NOT NULL,
    mapRoute TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );
  `,
];
