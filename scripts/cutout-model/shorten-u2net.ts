import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { OnnxGraph } from './onnx-graph';

/**
 * U2-Netp without its last decoder stage, which is over half of its work and only sharpens an edge that the engine
 * moves anyway. The second stage's own answer, which the network is trained to give too, takes its place.
 * The result takes a picture of any size that halves five times.
 */
export function shortenU2Net(file: Uint8Array): Uint8Array {
  const { node, initializer, input } = fromBinary(ModelProtoSchema, file).graph!;
  const graph = new OnnxGraph();
  graph.initializer.push(...initializer);
  for (const step of node) {
    // Each would work out its size from the shapes around it, in hundreds of nodes that slow the start.
    if (step.opType === 'Resize') graph.doubled(step.input[0], step.output[0]);
    else graph.node.push(step);
  }
  const secondStage = node.find((step) => step.input.includes('side2.weight'))!;
  return graph.toFile(input[0].name, graph.add('Sigmoid', [graph.doubled(secondStage.output[0])]));
}
