/** Pixel indices, with room set aside for all that may come: Hermes pushes onto an array several times slower. */
export interface PixelList {
  items: Int32Array;
  count: number;
}

export function emptyList(room: number): PixelList {
  return { items: new Int32Array(room), count: 0 };
}

export function listed({ items, count }: PixelList): Int32Array {
  return items.subarray(0, count);
}
