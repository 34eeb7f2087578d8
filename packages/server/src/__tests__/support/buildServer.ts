// Builds dist/ once per run, for the tests that start real processes.

import { execFileSync } from 'node:child_process';

export function setup(project) {
  execFileSync(process.execPath, ['build.js'], { cwd: project.config.root });
}
