import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// fontkit reads a font's tags and names with the global TextDecoder, and Expo's throws for anything but UTF-8.
const host = globalThis as unknown as { TextDecoder: new (label: string) => unknown };
try {
  new host.TextDecoder('ascii');
} catch {
  host.TextDecoder = TextDecoder;
}
