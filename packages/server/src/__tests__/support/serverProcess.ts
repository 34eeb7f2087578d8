// Runs the built entry points as child processes, which end with the test.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';

const DIST_DIRECTORY = fileURLToPath(new URL('../../../dist', import.meta.url));
const START_TIMEOUT_MS = 45_000;

/** `fileName` is absolute, or relative to dist/. */
function spawnEntryPoint(fileName, environment, args = []) {
  const child = spawn(
    process.execPath,
    [resolve(DIST_DIRECTORY, fileName), ...args],
    { env: environment }
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  /** Resolves with the exit code. */
  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  return { output, exitCode, sendSignal };
}

export async function runCommand(fileName, environment, args = []) {
  const { output, exitCode } = spawnEntryPoint(fileName, environment, args);
  return { exitCode: await exitCode, ...output };
}

/** The NODE_OPTIONS that load a file of preload/ before the entry point. */
export function getPreloadOption(fileName) {
  return `--import=${new URL(`preload/${fileName}`, import.meta.url).href}`;
}

export async function startServerProcess(environment, fileName = 'main.js') {
  const { output, sendSignal } = spawnEntryPoint(fileName, environment);
  await expect
    .poll(() => output.stderr + output.stdout, { timeout: START_TIMEOUT_MS })
    .toContain('Server listening');
  const port = Number(/"port":(\d+)/.exec(output.stdout)[1]);
  const url = `http://127.0.0.1:${port}`;

  return {
    port,
    url,
    output,
    sendSignal,
    requestAs: (user = null) =>
      supertest
        .agent(url)
        .set(user ? { Authorization: `Bearer ${user.token}` } : {}),
    waitForLog: message => expect.poll(() => output.stdout).toContain(message),
  };
}
