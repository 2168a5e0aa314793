import type { JobName } from '@embroidery/engine/jobs';
import { CancelledError, InputError, type AskModel, type RunOptions } from '@embroidery/engine/lib';
import { errorMessage } from '@/utils/error-message';
import { afterForegroundMs } from '../foreground-timer';
import { HeldValues } from './held-values';
import type { FromEngine, Link, OpenLink } from './messages';

/** A working engine reports ten times a second, but an old phone takes seconds to start its page. */
export const SILENCE_LIMIT_MS = 10_000;
/** The pictures, Parts and stitches of a design of several Elements, and a few steps of its undo. */
const MOST_HELD_VALUES = 24;

/** The worker did not start, was ended by the system or fell silent. Its jobs can be run elsewhere. */
export class EngineLostError extends Error {}

interface Pending extends RunOptions {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
  awaitsModel?: boolean;
  isCancelled?: boolean;
}

/** The app's side of one worker's life. */
export class EngineClient {
  isLost = false;
  private readonly link: Link;
  private readonly held = new HeldValues(1);
  private readonly pending = new Map<number, Pending>();
  private lastId = 0;
  private hasSpoken = false;
  private stopWatching?: () => void;

  constructor(
    openLink: OpenLink,
    private readonly askModel: AskModel,
  ) {
    this.link = openLink((message) => this.receive(message));
  }

  run(name: JobName, request: unknown, options: RunOptions): Promise<unknown> {
    // A job whose signal has been aborted since is stale, and would share the worker with this one.
    this.cancelAborted();
    return new Promise((resolve, reject) => {
      const id = ++this.lastId;
      this.pending.set(id, { ...options, resolve, reject });
      this.link.send({ kind: 'start', id, name, data: this.held.wrap(request) });
      this.watch();
    });
  }

  private cancelAborted(): void {
    this.pending.forEach((job, id) => {
      if (!job.signal?.aborted || job.isCancelled) return;
      job.isCancelled = true;
      job.reject(new CancelledError('Cancelled'));
      this.link.send({ kind: 'cancel', id });
    });
  }

  private watch(): void {
    this.stopWatching?.();
    // The model has a time limit of its own.
    const isExpecting = [...this.pending.values()].some(({ awaitsModel }) => !awaitsModel);
    this.stopWatching = isExpecting ? afterForegroundMs(SILENCE_LIMIT_MS, () => this.lose()) : undefined;
  }

  private lose(): void {
    this.isLost = true;
    this.link.close();
    this.pending.forEach(({ reject }) => reject(new EngineLostError()));
    this.pending.clear();
    this.watch();
  }

  private receive(message: FromEngine): void {
    if (this.isLost) return;
    // A page that is ready twice has been loaded again, and holds nothing.
    if (message.kind === 'stopped' || (message.kind === 'ready' && this.hasSpoken)) return this.lose();
    this.hasSpoken = true;
    this.cancelAborted();
    if (message.kind !== 'ready') this.follow(message, this.pending.get(message.id)!);
    this.watch();
  }

  private follow(message: Extract<FromEngine, { id: number }>, job: Pending): void {
    if (message.kind === 'ask-model') return void this.relay(message, job);
    if (message.kind === 'working') {
      if (message.progress && !job.isCancelled) job.onProgress?.(message.progress);
      return;
    }
    this.pending.delete(message.id);
    if (message.kind === 'done') job.resolve(this.held.unwrap(message.data));
    else job.reject(new (message.isInputError ? InputError : Error)(message.reason));
    // Only while no job runs, so that no result on its way can name a value that is gone.
    const heldIds = this.pending.size === 0 ? this.held.idsBeyond(MOST_HELD_VALUES) : [];
    this.held.forget(heldIds);
    if (heldIds.length > 0) this.link.send({ kind: 'forget', heldIds });
  }

  private async relay({ id, model, data }: Extract<FromEngine, { kind: 'ask-model' }>, job: Pending): Promise<void> {
    job.awaitsModel = true;
    const reply = await this.askModel(model, data).then(
      (answer) => ({ kind: 'model-answered' as const, id, data: answer }),
      (error: unknown) => ({ kind: 'model-failed' as const, id, reason: errorMessage(error) }),
    );
    job.awaitsModel = false;
    if (this.isLost) return;
    this.link.send(reply);
    this.watch();
  }
}
