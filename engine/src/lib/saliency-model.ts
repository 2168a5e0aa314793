/** U2-Netp sees every picture squeezed into a square of this side. */
export const MODEL_SIDE_PX = 320;

/**
 * Takes the square's RGBA bytes and gives a byte a pixel, 255 for the surest subject.
 * It rejects when the model cannot run, and the plain cut-out then takes over.
 */
export type SaliencyModel = (rgba: Uint8Array) => Promise<Uint8Array>;

/** The part of onnxruntime-web that is used here. The host passes it in, since Hermes cannot load it. */
export interface OnnxRuntime<Tensor extends { data: unknown }> {
  Tensor: new (type: 'float32', data: Float32Array, dims: number[]) => Tensor;
  InferenceSession: {
    create(model: Uint8Array): Promise<{
      inputNames: readonly string[];
      outputNames: readonly string[];
      run(feeds: Record<string, Tensor>): Promise<Record<string, { data: unknown }>>;
    }>;
  };
}

// ImageNet's, which the model was trained with.
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function normalisedPlanes(rgba: Uint8Array): Float32Array {
  const count = rgba.length / 4;
  const brightest = rgba.reduce((most, value, at) => (at % 4 === 3 ? most : Math.max(most, value)), 1);
  return Float32Array.from({ length: 3 * count }, (_, at) => {
    const channel = Math.floor(at / count);
    return (rgba[4 * (at % count) + channel] / brightest - CHANNEL_MEANS[channel]) / CHANNEL_DEVIATIONS[channel];
  });
}

/** Starts U2-Netp. The command, the web worker and the phone's hidden page all run it through here. */
export async function openSaliencyModel<Tensor extends { data: unknown }>(
  runtime: OnnxRuntime<Tensor>,
  onnxFile: Uint8Array,
): Promise<SaliencyModel> {
  const session = await runtime.InferenceSession.create(onnxFile);
  return async (rgba) => {
    const input = new runtime.Tensor('float32', normalisedPlanes(rgba), [1, 3, MODEL_SIDE_PX, MODEL_SIDE_PX]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return Uint8Array.from(outputs[session.outputNames[0]].data as Float32Array, (share) => Math.round(255 * share));
  };
}
