// A photo worker that fails according to `fault`, and otherwise returns its threadId.

import { threadId } from 'node:worker_threads';

export function scoreExplicitContent({ fault }) {
  if (fault === 'exit') process.exit(1);
  if (fault === 'exception') throw new Error('memory access out of bounds');
  if (fault === 'hang')
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return threadId;
}
