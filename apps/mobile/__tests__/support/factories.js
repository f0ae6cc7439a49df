import { randomUUID } from "node:crypto";

const CREATED_AT = "2026-01-01T12:00:00.000Z";

export function buildProfile(overrides) {
  return {
    id: randomUUID(),
    nameA: "Mia",
    nameB: "Jun",
    emojiA: "🦊",
    emojiB: "🐻",
    firstDate: "2024-03-14",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCategory(overrides) {
  return {
    id: randomUUID(),
    builtInKey: null,
    name: "Pottery class",
    emoji: "🏺",
    budget: "low",
    setting: "indoor",
    times: ["afternoon"],
    enabled: true,
    favorite: false,
    blacklisted: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRecord(overrides) {
  return {
    id: randomUUID(),
    categoryId: "builtin-cafe",
    categoryNameSnapshot: "Café",
    date: "2026-06-15",
    status: "done",
    placeName: null,
    note: "",
    rating: null,
    source: "manual",
    ideaKey: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAnniversary(overrides) {
  return {
    id: randomUUID(),
    title: "First kiss",
    date: "2024-04-01",
    repeatsYearly: true,
    reminderDaysBefore: 3,
    notificationId: null,
    ...overrides,
  };
}
