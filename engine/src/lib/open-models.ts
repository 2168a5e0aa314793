import type { AskModel, ModelName } from './tasks/model-question';

interface Session<Tensor> {
  inputNames: readonly string[];
  outputNames: readonly string[];
  run(feeds: Record<string, Tensor>): Promise<Record<string, { data: unknown }>>;
}

/** The part of onnxruntime-web that is used here. The host passes it in, since Hermes cannot load it. */
export interface OnnxRuntime<Tensor extends { data: unknown }> {
  Tensor: new (type: 'float32', data: Float32Array, dims: number[]) => Tensor;
  InferenceSession: {
    create(model: Uint8Array, options: { graphOptimizationLevel: 'basic' }): Promise<Session<Tensor>>;
  };
}

interface ModelCoding {
  /** The red, green and blue that the model was trained to see as 0, and the steps that it sees as 1. */
  levels: (rgba: Uint8Array) => { zeros: number[]; units: number[] };
  encode: (output: Float32Array) => Uint8Array;
}

// ImageNet's, as shares of the picture's brightest value.
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function imageNetLevels(rgba: Uint8Array): ReturnType<ModelCoding['levels']> {
  let brightest = 1;
  for (let at = 0; at < rgba.length; at += 4) brightest = Math.max(brightest, rgba[at], rgba[at + 1], rgba[at + 2]);
  const scaled = (shares: number[]): number[] => shares.map((share) => share * brightest);
  return { zeros: scaled(CHANNEL_MEANS), units: scaled(CHANNEL_DEVIATIONS) };
}

const evenLevels = (zero: number, unit: number) => () => ({ zeros: [zero, zero, zero], units: [unit, unit, unit] });
const floatBytes = (output: Float32Array): Uint8Array => new Uint8Array(output.slice().buffer);

const CODINGS: Record<ModelName, ModelCoding> = {
  // U2-Netp, for a side that is a multiple of 32: a byte a pixel, 255 for the surest subject.
  saliency: { levels: imageNetLevels, encode: (shares) => Uint8Array.from(shares, (share) => 255 * share + 0.5) },
  // BlazeFace and Face Mesh, for a side of 192: their 32-bit floats.
  faces: { levels: evenLevels(127.5, 127.5), encode: floatBytes },
  'face-mesh': { levels: evenLevels(0, 255), encode: floatBytes },
};

function colourPlanes(rgba: Uint8Array, { levels }: ModelCoding): Float32Array {
  const count = rgba.length / 4;
  const planes = new Float32Array(3 * count);
  const { zeros, units } = levels(rgba);
  zeros.forEach((zero, channel) => {
    for (let i = 0; i < count; i++) planes[channel * count + i] = (rgba[4 * i + channel] - zero) / units[channel];
  });
  return planes;
}

/** Starts each model when it is first asked. The command, the web worker and the phone's page all run them here. */
export function openModels<Tensor extends { data: unknown }>(
  runtime: OnnxRuntime<Tensor>,
  readOnnx: (model: ModelName) => Promise<Uint8Array>,
): AskModel {
  const sessions: Partial<Record<ModelName, Promise<Session<Tensor>>>> = {};
  const start = async (model: ModelName): Promise<Session<Tensor>> =>
    runtime.InferenceSession.create(await readOnnx(model), { graphOptimizationLevel: 'basic' });
  return async (model, rgba) => {
    const sidePx = Math.sqrt(rgba.length / 4);
    if (!Number.isInteger(sidePx)) throw new Error('The model was given a picture that is not square.');
    const session = await (sessions[model] ??= start(model));
    const input = new runtime.Tensor('float32', colourPlanes(rgba, CODINGS[model]), [1, 3, sidePx, sidePx]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return CODINGS[model].encode(outputs[session.outputNames[0]].data as Float32Array);
  };
}
