import { openModels, type ModelName } from '@embroidery/engine/lib';
import * as runtime from 'onnxruntime-web/wasm';
import type { Question, Reply } from '../../services/cutout-model/messages';
import { errorMessage } from '../../utils/error-message';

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

/** Makes this worker answer questions. `load` gives the runtime's file and each model's, gzipped. */
export function serveModels(load: (name: ModelName | 'runtime') => Promise<Blob>): void {
  // Threads need a page that is isolated by response headers, which a file in a web view cannot be.
  runtime.env.wasm.numThreads = 1;
  const askModel = openModels(runtime, async (model) => {
    runtime.env.wasm.wasmBinary ??= await gunzip(await load('runtime'));
    return gunzip(await load(model));
  });
  const reply = (message: Reply<Uint8Array>): void => self.postMessage(message);
  self.onmessage = ({ data: { model, rgba } }: MessageEvent<Question<Uint8Array>>) =>
    askModel(model, rgba).then(
      (bytes) => reply({ kind: 'answer', bytes }),
      (error: unknown) => reply({ kind: 'failed', reason: errorMessage(error) }),
    );
}
