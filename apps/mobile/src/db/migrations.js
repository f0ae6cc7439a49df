// MIGRATIONS[n] upgrades a database from user_version n to n + 1.
// Released entries are immutable: append a new one to change the schema.
export const MIGRATIONS = [
  `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    nameA TEXT NOT NULL,
    nameB TEXT NOT NULL,
    emojiA TEXT NOT NULL,
    emojiB TEXT NOT NULL,
    firstDate TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    builtInKey TEXT UNIQUE,
    name TEXT NOT NULL,
    emoji TEXT NOT NULL,
    budget TEXT NOT NULL,
    setting TEXT NOT NULL,
    times TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    favorite INTEGER NOT NULL,
    blacklisted INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  -- categoryId has no foreign key: a record outlives its category.
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    categoryId TEXT NOT NULL,
    categoryNameSnapshot TEXT NOT NULL,
    date TEXT NOT NULL,
    status TEXT NOT NULL,
    placeName TEXT,
    rating INTEGER,
    source TEXT NOT NULL,
    ideaKey TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    needsFeedback INTEGER NOT NULL,
    weekIndex INTEGER NOT NULL,
    placeKey TEXT,
    foldedPlaceName TEXT NOT NULL,
    foldedSnapshot TEXT NOT NULL,
    foldedNote TEXT NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX recordsByDate ON records (date, createdAt, id);
  CREATE INDEX recordsByStatus ON records (status, date, createdAt, id);
  CREATE INDEX recordsByCategory ON records (categoryId, date, createdAt, id);
  CREATE INDEX recordsByStatusAndCategory
    ON records (status, categoryId, date, createdAt, id, ideaKey);
  CREATE INDEX recordsByWeek ON records (status, weekIndex);
  CREATE INDEX recordsByDayOfYear ON records (status, substr(date, 6), date);
  CREATE INDEX recordsByPlace
    ON records (placeKey, status, date, placeName, foldedPlaceName)
    WHERE placeKey IS NOT NULL;
  CREATE INDEX recordsNeedingFeedback ON records (date) WHERE needsFeedback = 1;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    recordId TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  );
  CREATE INDEX photosByRecord ON photos (recordId, sortOrder);

  CREATE TABLE anniversaries (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    repeatsYearly INTEGER NOT NULL,
    reminderDaysBefore INTEGER NOT NULL,
    notificationId TEXT
  );

  CREATE TABLE weatherCache (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetchedAt TEXT NOT NULL,
    weatherCode INTEGER NOT NULL,
    temperatureC REAL NOT NULL,
    precipitationMm REAL NOT NULL,
    condition TEXT NOT NULL
  );

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    formValues TEXT NOT NULL,
    isPickingPhotos INTEGER NOT NULL
  );

  -- Settings live outside SQLite. A transaction that must change them atomically
  -- stores them here until they are applied.
  CREATE TABLE pendingSettings (settings TEXT NOT NULL);
  `,
];
