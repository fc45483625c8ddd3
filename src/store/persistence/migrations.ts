import * as v from 'valibot';
import { SCHEMA_VERSION } from '../../domain/settings';
import { CorruptDataError, NewerSchemaError } from './errors';
import type { Slices } from './storageFormat';

export interface MigrationPlan {
  targetVersion: number;
  /** `steps[n]` converts unvalidated slices of version n - 1 to version n, and may mutate them. */
  steps: Record<number, (slices: Slices) => Slices>;
}

export const MIGRATION_PLAN: MigrationPlan = { targetVersion: SCHEMA_VERSION, steps: {} };

const versionedSettingsSchema = v.optional(
  v.looseObject({ schemaVersion: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1) }),
  {},
);

function readVersionedSettings(slices: Slices): v.InferOutput<typeof versionedSettingsSchema> {
  const result = v.safeParse(versionedSettingsSchema, slices.settings);
  if (!result.success) {
    throw new CorruptDataError('settings.schemaVersion must be a positive integer');
  }
  return result.output;
}

export function migrateSlices(slices: Slices, { targetVersion, steps }: MigrationPlan): Slices {
  const storedVersion = readVersionedSettings(slices).schemaVersion;
  if (storedVersion > targetVersion) {
    throw new NewerSchemaError(`schemaVersion ${storedVersion} is above ${targetVersion}`);
  }
  if (storedVersion === targetVersion) {
    return slices;
  }

  // PagedStorage compares records by identity, so a mutated original would never be rewritten.
  let migrated: Slices = JSON.parse(JSON.stringify(slices));
  for (let version = storedVersion + 1; version <= targetVersion; version += 1) {
    const migrateStep = steps[version];
    if (!migrateStep) {
      throw new RangeError(`No migration step leads to schemaVersion ${version}`);
    }
    migrated = migrateStep(migrated);
  }
  const settings = { ...readVersionedSettings(migrated), schemaVersion: targetVersion };
  return { ...migrated, settings };
}
