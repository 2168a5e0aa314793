/**
 * Where scripts/build-cutout-model.ts writes a model. This file lies two folders down, as the bundled command does, so
 * one path serves the source, the checkout's bundle and both packages.
 */
export function modelFile(name: string): URL {
  return new URL(`../../build/command/models/${name}.onnx`, import.meta.url);
}
