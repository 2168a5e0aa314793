import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

/** Brings a save one version forward. Its input is unchecked; the store's schema checks the last one's result. */
export type Migration = (saved: Record<string, unknown>) => Record<string, unknown>;

/** Saves begin at version 1, and each migration adds one: append to the list, and never change an entry. */
export function versionAfter(migrations: Migration[]): number {
  return 1 + migrations.length;
}

export function migrate(saved: unknown, version: number, migrations: Migration[]): Record<string, unknown> {
  return migrations.slice(version - 1).reduce((fields, step) => step(fields), fieldsSchema.parse(saved));
}

/** A list in which one damaged entry costs only itself. */
export function savedList<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z.array(z.unknown()).transform((entries) =>
    entries.flatMap((each) => {
      const { success, data } = entry.safeParse(each);
      return success ? [data] : [];
    }),
  );
}

function soundFields<Schema extends z.ZodObject>(schema: Schema, saved: unknown): Partial<z.output<Schema>> {
  const fields = fieldsSchema.parse(saved);
  const sound = Object.entries(schema.shape).flatMap(([key, field]) => {
    const { data } = z.safeParse(field, fields[key]);
    return data === undefined ? [] : [[key, data]];
  });
  return Object.fromEntries(sound);
}

/**
 * Options that keep a small store in AsyncStorage. A saved field that is missing, or that the schema refuses, keeps the
 * store's first value and costs none of the others.
 */
export function savedAs<Schema extends z.ZodObject, State extends z.output<Schema>>(
  name: string,
  schema: Schema,
  migrations: Migration[] = [],
): PersistOptions<State, unknown> {
  return {
    name,
    version: versionAfter(migrations),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => Object.fromEntries(Object.keys(schema.shape).map((key) => [key, state[key]])),
    migrate: (saved, version) => migrate(saved, version, migrations),
    merge: (saved, state) => ({ ...state, ...soundFields(schema, saved) }),
  };
}
