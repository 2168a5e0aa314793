// The engine's worker, in a browser and in the phone's hidden page.
import type { ToEngine } from '../../services/engine/messages';
import { serveJobs } from '../../services/engine/serve-jobs';

// Timers are slowed to 4 ms, and to a second in a hidden page. Messages are not.
const { port1, port2 } = new MessageChannel();
const paused: (() => void)[] = [];
port1.onmessage = () => paused.shift()!();

function giveWay(): Promise<void> {
  port2.postMessage(null);
  return new Promise((resume) => paused.push(resume));
}

const receive = serveJobs((message) => self.postMessage(message), giveWay);
self.onmessage = ({ data }: MessageEvent<ToEngine>) => receive(data);
