export const LIMITS = {
  stepsPerPreset: 100,
  presets: 500,
  events: 2000,
  laps: 10_000,
  repeats: 99,
  stepSeconds: 86_399,
  nameLength: 80,
  noteLength: 500,
  recordBytes: 1_500_000,
  backupBytes: 8_000_000,
  pendingNotices: 60,
} as const;
