// Reads the little of a TensorFlow Lite file that a plain convolutional network uses. Slots are those of its schema.fbs.
import { ByteBuffer } from 'flatbuffers';

/** A FlatBuffers table, whose fields are known by their slot. */
export class Table {
  constructor(
    private readonly file: ByteBuffer,
    private readonly start: number,
  ) {}

  private fieldAt(slot: number): number | undefined {
    const offset = this.file.__offset(this.start, 4 + 2 * slot);
    return offset ? this.start + offset : undefined;
  }

  private vector<Item>(slot: number, itemBytes: number, read: (at: number) => Item): Item[] {
    const at = this.fieldAt(slot);
    if (!at) return [];
    const first = this.file.__vector(at);
    return Array.from({ length: this.file.__vector_len(at) }, (_, index) => read(first + index * itemBytes));
  }

  byte(slot: number): number {
    const at = this.fieldAt(slot);
    return at ? this.file.readInt8(at) : 0;
  }

  int(slot: number): number {
    const at = this.fieldAt(slot);
    return at ? this.file.readInt32(at) : 0;
  }

  ints(slot: number): number[] {
    return this.vector(slot, 4, (at) => this.file.readInt32(at));
  }

  bytes(slot: number): Uint8Array<ArrayBuffer> {
    return Uint8Array.from(this.vector(slot, 1, (at) => this.file.readUint8(at)));
  }

  table(slot: number): Table {
    return new Table(this.file, this.file.__indirect(this.fieldAt(slot) ?? 0));
  }

  tables(slot: number): Table[] {
    return this.vector(slot, 4, (at) => new Table(this.file, this.file.__indirect(at)));
  }
}

export interface TfliteTensor {
  name: string;
  shape: number[];
  type: 'float32' | 'float16' | 'int32';
  /** Empty unless it is a constant. */
  data: Uint8Array<ArrayBuffer>;
}

export interface TfliteOperator {
  code: number;
  inputs: TfliteTensor[];
  output: TfliteTensor;
  options: Table;
}

export interface TfliteGraph {
  input: TfliteTensor;
  outputs: TfliteTensor[];
  operators: TfliteOperator[];
}

const TENSOR_TYPES = ['float32', 'float16', 'int32'] as const;

export function readTflite(bytes: Uint8Array): TfliteGraph {
  const file = new ByteBuffer(bytes);
  const model = new Table(file, file.__indirect(0));
  const codes = model.tables(1).map((code) => code.byte(0));
  const buffers = model.tables(4);
  const [graph] = model.tables(2);
  const tensors = graph.tables(0).map((tensor, index) => ({
    name: `t${index}`,
    shape: tensor.ints(0),
    type: TENSOR_TYPES[tensor.byte(1)],
    data: buffers[tensor.int(2)].bytes(0),
  }));
  const tensorsAt = (indices: number[]): TfliteTensor[] => indices.map((index) => tensors[index]);
  const operators = graph.tables(3).map((operator) => ({
    code: codes[operator.int(0)],
    inputs: tensorsAt(operator.ints(1)),
    output: tensors[operator.ints(2)[0]],
    options: operator.table(4),
  }));
  return { input: tensors[graph.ints(1)[0]], outputs: tensorsAt(graph.ints(2)), operators };
}
