/** The neural models, which need WebAssembly and so run outside the engine. */
export type ModelName = 'saliency';

/** Answers in the bytes that the model's own file describes, or rejects with the reason why it cannot run. */
export type AskModel = (model: ModelName, input: Uint8Array) => Promise<Uint8Array>;

/** What a task yields to have its runner fill in the reply. */
export interface ModelQuestion {
  model: ModelName;
  input: Uint8Array;
  reply: ModelReply;
}

export type ModelReply = { answer: Uint8Array } | { failure: string };
