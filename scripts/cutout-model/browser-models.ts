import { openModels, type AskModel, type ModelName } from '@embroidery/engine/lib';
import * as runtime from 'onnxruntime-web/wasm';

/** 512 MB. The runtime asks to reserve 4 GB, which iOS is likely to refuse, and it has no setting for that. */
const MOST_MEMORY_PAGES = 8192;

WebAssembly.Memory = class extends WebAssembly.Memory {
  constructor(wanted: WebAssembly.MemoryDescriptor) {
    super({ ...wanted, maximum: Math.min(wanted.maximum ?? Infinity, MOST_MEMORY_PAGES) });
  }
};

async function gunzip(packed: Blob): Promise<Uint8Array> {
  const stream = packed.stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** The models in a page or worker of their own. `load` gives the runtime's file and each model's, gzipped. */
export function openBrowserModels(load: (name: ModelName | 'runtime') => Promise<Blob>): AskModel {
  // Threads need a page that is isolated by response headers, which a file in a web view cannot be.
  runtime.env.wasm.numThreads = 1;
  return openModels(runtime, async (model) => {
    runtime.env.wasm.wasmBinary ??= await gunzip(await load('runtime'));
    return gunzip(await load(model));
  });
}
