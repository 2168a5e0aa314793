import { readFile } from 'node:fs/promises';
import { openModels, type AskModel } from '@embroidery/engine/lib';
import { modelFile } from './built/model-file';

async function open(): Promise<AskModel> {
  const runtime = await import('onnxruntime-web');
  runtime.env.wasm.numThreads = 1;
  return openModels(runtime, (model) => readFile(modelFile(model)));
}

let opening: Promise<AskModel> | undefined;

/** The runtime is loaded when the first photo needs it. */
export const askModel: AskModel = async (model, rgba) => (await (opening ??= open()))(model, rgba);
