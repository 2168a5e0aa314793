// Packs the engine into the web app's worker and the phone's hidden page.
import { bundle, hiddenPage, writeBuilt } from './hidden-page';

const worker = bundle('scripts/engine-host/worker.ts', 'iife');
writeBuilt('public/engine/worker.js', worker);
writeBuilt(
  'assets/generated/engine.html',
  hiddenPage(bundle('scripts/engine-host/page.ts', 'iife'), { worker: Buffer.from(worker) }),
);
