/** The neural models, which need WebAssembly and so run outside the engine. */
export const MODEL_NAMES = ['saliency', 'faces', 'face-mesh'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

/** Takes the RGBA bytes of a square picture. Answers as open-models.ts describes, or rejects with the reason. */
export type AskModel = (model: ModelName, input: Uint8Array) => Promise<Uint8Array>;

/** What a task yields to have its runner fill in the reply. */
export interface ModelQuestion {
  model: ModelName;
  input: Uint8Array;
  reply: ModelReply;
}

export type ModelReply = { answer: Uint8Array } | { failure: string };
