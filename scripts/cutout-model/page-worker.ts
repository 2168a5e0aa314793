// The worker of the phone's hidden page. It may not make requests, so its first message brings its files.
import { serveModels } from './serve-models';

self.onmessage = ({ data: files }: MessageEvent<Record<string, Blob>>) => serveModels(async (name) => files[name]);
