import { openDatabase } from '../db/open-database';
import type { Settings } from '../settings';
import { buildApp } from './build-app';

/** Serves until the process is told to stop, then finishes the requests in hand. */
export async function startServer(settings: Settings): Promise<void> {
  const database = await openDatabase(settings);
  const app = await buildApp(database.db, settings);
  app.addHook('onClose', () => database.close());
  const address = await app.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());
  console.log(`Credits server listening on ${address}${settings.testPurchases ? ' with test purchases on' : ''}`);
}
