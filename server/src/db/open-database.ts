import type { Storage } from '../settings';
import type { OpenDatabase } from './database';
import { openEmbedded } from './open-embedded';
import { openPostgres } from './open-postgres';

export function openDatabase({ databaseUrl, dataDir }: Storage): Promise<OpenDatabase> {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}
