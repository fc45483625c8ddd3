import * as v from 'valibot';

export const SCHEMA_VERSION = 1;

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

// Each field has its own fallback, so one invalid value does not reset the others.
export const settingsSchema = v.object({
  disclaimerAccepted: v.fallback(v.boolean(), false),
  reminderOn: v.fallback(v.boolean(), false),
  reminderTime: v.fallback(v.pipe(v.string(), v.isoTime()), '20:00'),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  crisisCountry: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))), null),
  schemaVersion: v.fallback(v.number(), SCHEMA_VERSION),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

export function isDeleteConfirmation(input: string): boolean {
  // NFKC accepts the full-width letters that East Asian keyboards produce.
  return input.normalize('NFKC').trim() === 'DELETE';
}
