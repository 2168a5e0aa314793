import { startServer } from '../http/start-server';
import { developmentSettings } from '../settings';
import { runCommand } from './run-command';

await runCommand(async () => {
  if (process.env.NODE_ENV === 'production') {
    throw new Error('The development start gives credits away, so it does not run with NODE_ENV=production.');
  }
  await startServer(developmentSettings(process.env));
});
