// MediaPipe publishes its models for TensorFlow Lite. Restated as ONNX, they run on the one runtime that we ship.
import { OnnxGraph, type Attributes } from './onnx-graph';
import { readTflite, type TfliteOperator } from './read-tflite';

/** TensorFlow Lite puts channels last, and ONNX before the rows. */
const TO_CHANNELS_FIRST = [0, 3, 1, 2];
const TO_CHANNELS_LAST = [0, 2, 3, 1];

/** Convolutions and pooling begin their options alike: padding, then the strides across and down. */
function windowOf({ options }: TfliteOperator): Attributes {
  return { auto_pad: options.byte(0) ? 'VALID' : 'SAME_UPPER', strides: [options.int(2), options.int(1)] };
}

function convolution(graph: OnnxGraph, operator: TfliteOperator, perm: number[], group: number): string {
  const [picture, weights, bias] = operator.inputs.map(({ name }) => name);
  const kernel = graph.add('Transpose', [weights], { perm });
  return graph.add('Conv', [picture, kernel, bias], { ...windowOf(operator), group });
}

function padChannels(graph: OnnxGraph, { inputs: [picture], output }: TfliteOperator): string {
  return graph.add('Pad', [picture.name, graph.ints([0, 0, 0, 0, 0, output.shape[3] - picture.shape[3], 0, 0])]);
}

/** By TensorFlow Lite's operator code, as far as the two face models use each. */
const TRANSLATIONS: Record<number, (graph: OnnxGraph, operator: TfliteOperator) => string> = {
  0: (graph, { inputs: [a, b] }) => graph.add('Add', [a.name, b.name]),
  3: (graph, operator) => convolution(graph, operator, TO_CHANNELS_FIRST, 1),
  4: (graph, operator) => convolution(graph, operator, [3, 0, 1, 2], operator.output.shape[3]),
  6: (graph, { inputs: [weights] }) => graph.halfFloats(weights.shape, weights.data),
  17: (graph, operator) =>
    graph.add('MaxPool', [operator.inputs[0].name], {
      ...windowOf(operator),
      kernel_shape: [operator.options.int(4), operator.options.int(3)],
    }),
  19: (graph, { inputs: [picture] }) => graph.add('Relu', [picture.name]),
  22: (graph, { inputs: [picture], output }) =>
    graph.add('Reshape', [
      graph.add('Transpose', [picture.name], { perm: TO_CHANNELS_LAST }),
      graph.ints(output.shape),
    ]),
  23: (graph, { inputs: [picture] }) => graph.doubled(picture.name),
  34: padChannels,
  54: (graph, { inputs: [picture, slopes] }) =>
    graph.add('PRelu', [picture.name, graph.add('Transpose', [slopes.name], { perm: [2, 0, 1] })]),
};

/** The network takes planes of colour, and gives one row: all of the original's outputs, one after another. */
export function tfliteToOnnx(file: Uint8Array): Uint8Array {
  const { input, outputs, operators } = readTflite(file);
  const graph = new OnnxGraph();
  for (const operator of operators) {
    graph.add('Identity', [TRANSLATIONS[operator.code](graph, operator)], {}, operator.output.name);
  }
  const rows = outputs.map(({ name }) => graph.add('Flatten', [name], { axis: 0 }));
  return graph.toFile(input.name, graph.add('Concat', rows, { axis: 1 }));
}
