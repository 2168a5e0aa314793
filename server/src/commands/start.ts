import { startServer } from '../http/start-server';
import { productionSettings } from '../settings';
import { runCommand } from './run-command';

await runCommand(() => startServer(productionSettings(process.env)));
