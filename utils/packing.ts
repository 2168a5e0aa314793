import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

// An array's place in this list is its type in saved files, so add only at the end.
const ARRAY_TYPES = [
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
];

const extensionCodec = new ExtensionCodec();
ARRAY_TYPES.forEach((ArrayType, type) =>
  extensionCodec.register({
    type,
    encode: (value) =>
      value instanceof ArrayType ? new Uint8Array(value.buffer, value.byteOffset, value.byteLength) : null,
    decode: (bytes) => new ArrayType(new Uint8Array(bytes).buffer),
  }),
);

/** MessagePack that keeps typed arrays as they are. */
export function pack(value: unknown): Uint8Array {
  return encode(value, { extensionCodec, ignoreUndefined: true }).slice();
}

export function unpack(bytes: Uint8Array): unknown {
  return decode(bytes, { extensionCodec });
}
