import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { openModels, type AskModel } from '@embroidery/engine/lib';

async function open(): Promise<AskModel> {
  const runtime = await import('onnxruntime-web');
  runtime.env.wasm.numThreads = 1;
  // scripts/build-cutout-model.ts writes the files that package.json maps here.
  return openModels(runtime, (model) => readFile(createRequire(import.meta.url).resolve(`#models/${model}`)));
}

let opening: Promise<AskModel> | undefined;

/** The runtime is loaded when the first photo needs it. */
export const askModel: AskModel = async (model, rgba) => (await (opening ??= open()))(model, rgba);
