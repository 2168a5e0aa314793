import type { ModelName, ModelQuestion, ModelReply } from './model-question';
import type { Task } from './task';

export function* askModel(model: ModelName, input: Uint8Array): Task<ModelReply> {
  const question: ModelQuestion = { model, input, reply: { failure: 'No model runs here.' } };
  yield question;
  return question.reply;
}
