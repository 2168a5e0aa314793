/** The fields whose large values both sides keep between jobs. They are never changed once made. */
const HELD_FIELDS = ['picture', 'font', 'cutOut', 'artwork', 'pattern'];

interface Reference {
  heldId: number;
  /** Only the first time. */
  value?: object;
}

function mapFields(data: unknown, change: (held: object) => unknown): unknown {
  if (typeof data !== 'object' || data === null || ArrayBuffer.isView(data)) return data;
  if (Array.isArray(data)) return data.map((item) => mapFields(item, change));
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      HELD_FIELDS.includes(field) && value && typeof value === 'object' ? change(value) : mapFields(value, change),
    ]),
  );
}

/**
 * One side's record of the values that both sides have. Each crosses once and is then named by a number, so the engine
 * sees the same object again and can reuse what it worked out from it.
 */
export class HeldValues {
  /** Least recently used first. */
  private readonly values = new Map<number, object>();
  private readonly ids = new Map<object, number>();
  private lastId = 0;

  /** The two sides count in opposite directions, so their numbers never meet. */
  constructor(private readonly idStep: 1 | -1) {}

  wrap(data: unknown): unknown {
    return mapFields(data, (value): Reference => {
      const known = this.ids.get(value);
      const heldId = known ?? (this.lastId += this.idStep);
      this.use(heldId, value);
      return known === undefined ? { heldId, value } : { heldId };
    });
  }

  unwrap(data: unknown): unknown {
    return mapFields(data, (reference) => {
      const { heldId, value = this.values.get(heldId)! } = reference as Reference;
      this.use(heldId, value);
      return value;
    });
  }

  /** All but the `count` that were used last. */
  idsBeyond(count: number): number[] {
    return [...this.values.keys()].slice(0, -count);
  }

  forget(heldIds: number[]): void {
    for (const heldId of heldIds) {
      this.ids.delete(this.values.get(heldId)!);
      this.values.delete(heldId);
    }
  }

  private use(heldId: number, value: object): void {
    this.values.delete(heldId);
    this.values.set(heldId, value);
    this.ids.set(value, heldId);
  }
}
