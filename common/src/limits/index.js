export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE_BYTES = 1024 * 1024;

/** Every product limit. backend/firestore.rules repeats those on document fields; a test keeps them equal. */
export const LIMITS = Object.freeze({
  membersPerSpace: 200,
  spacesPerUser: 50,
  modulesPerSpace: 50,
  spaceNameLength: 60,
  titleLength: 120,
  shortTextLength: 300,
  longTextLength: 4000,
  idLength: 200,
  timeZoneLength: 64,
  recurrenceRuleLength: 1000,
  minimumPasswordLength: 8,
  mutationsPerCall: 100,
  editTimeToleranceMs: 5 * MINUTE_MS,
  tombstoneRetentionMs: 30 * DAY_MS,
  attachmentSizeBytes: 25 * MEGABYTE_BYTES,
  attachmentsPerMessage: 10,
  storageQuotaBytes: 2048 * MEGABYTE_BYTES,
  calendarFileSizeBytes: 10 * MEGABYTE_BYTES,
  eventsPerCalendarFile: 20_000,
  reminderMinutes: 4 * 7 * 24 * 60,
  flyerTextLength: 50_000,
  linesPerPaste: 200,
  ingredientsPerMeal: 50,
  mealSlotsPerListItem: 100,
  minimumOptionsPerPoll: 2,
  optionsPerPoll: 10,
  inviteLifetimeMs: 7 * DAY_MS,
  pairingCodeLifetimeMs: 10 * MINUTE_MS,
  failedCodeAttemptsPerAccountHour: 10,
  failedCodeAttemptsPerIpAddressHour: 50,
  emailCodeLifetimeMs: 15 * MINUTE_MS,
  failedAttemptsPerEmailCode: 5,
  emailCodesPerAddressHour: 5,
  mutedThreadsPerUser: 1000,
});
