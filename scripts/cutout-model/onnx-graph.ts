import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';

export type Attributes = Record<string, number | number[] | string>;

function floatsNamed(name: string): MessageInitShape<typeof ValueInfoProtoSchema> {
  return { name, type: { value: { case: 'tensorType', value: { elemType: DataType.FLOAT } } } };
}

/** A network that grows by one node a call. Each call returns the name of its result. */
export class OnnxGraph {
  readonly node: MessageInitShape<typeof NodeProtoSchema>[] = [];
  readonly initializer: MessageInitShape<typeof TensorProtoSchema>[] = [];

  add(opType: string, input: string[], attributes: Attributes = {}, output = `n${this.node.length}`): string {
    const attribute = Object.entries(attributes).map(([name, value]) => {
      if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
      if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
      return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
    });
    this.node.push({ opType, input, output: [output], attribute });
    return output;
  }

  private constant(dims: number[], tensor: MessageInitShape<typeof TensorProtoSchema>): string {
    const name = `c${this.initializer.length}`;
    this.initializer.push({ ...tensor, name, dims: dims.map(BigInt) });
    return name;
  }

  ints(values: number[]): string {
    return this.constant([values.length], { dataType: DataType.INT64, int64Data: values.map(BigInt) });
  }

  halfFloats(shape: number[], rawData: Uint8Array<ArrayBuffer>): string {
    return this.add('Cast', [this.constant(shape, { dataType: DataType.FLOAT16, rawData })], { to: DataType.FLOAT });
  }

  /** Interpolates a stack of planes to twice its width and height. */
  doubled(planes: string, output?: string): string {
    const scales = this.constant([4], { dataType: DataType.FLOAT, floatData: [1, 1, 2, 2] });
    return this.add('Resize', [planes, '', scales], { mode: 'linear' }, output);
  }

  /** The ONNX file, without whatever `output` does not depend on. */
  toFile(input: string, output: string): Uint8Array {
    const needed = new Set([output]);
    for (const step of [...this.node].reverse()) {
      if (step.output?.some((name) => needed.has(name))) step.input?.forEach((name) => needed.add(name));
    }
    const graph = {
      name: output,
      node: this.node.filter((step) => step.output?.some((name) => needed.has(name))),
      initializer: this.initializer.filter(({ name = '' }) => needed.has(name)),
      input: [floatsNamed(input)],
      output: [floatsNamed(output)],
    };
    const model = create(ModelProtoSchema, { irVersion: 7n, opsetImport: [{ version: 13n }], graph });
    return toBinary(ModelProtoSchema, model);
  }
}
