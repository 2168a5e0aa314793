// The web app's worker. Its files lie beside it.
import { serveModels } from './serve-models';

serveModels(async (name) => (await fetch(`${name}.bin`)).blob());
