function getAnniversaryKey({ date, title }) {
  return `${date} ${title.trim().toLowerCase().normalize("NFC")}`;
}

/** Returns the incoming anniversaries that match none by id or by title and date. */
export function listNewAnniversaries(
  localAnniversaries,
  incomingAnniversaries,
) {
  const localIds = new Set(localAnniversaries.map(({ id }) => id));
  const knownKeys = new Set(localAnniversaries.map(getAnniversaryKey));
  const newAnniversaries = [];
  for (const anniversary of incomingAnniversaries) {
    const key = getAnniversaryKey(anniversary);
    if (localIds.has(anniversary.id) || knownKeys.has(key)) continue;
    knownKeys.add(key);
    newAnniversaries.push(anniversary);
  }
  return newAnniversaries;
}
