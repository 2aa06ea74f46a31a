import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServer } from './server';
import { registerTeardown, runTeardown } from './teardown';
import { serveWebBuild } from './webBuild';

async function setUpApp(runDirectory: string): Promise<void> {
  process.env.E2E_APP_URL ??= await serveWebBuild(path.join(runDirectory, 'web'));
}

async function setUpServer(runDirectory: string): Promise<void> {
  if (process.env.E2E_SKIP_SERVER) return;
  process.env.E2E_SERVER_DETAILS = JSON.stringify(await startServer(runDirectory));
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'leeward-e2e-'));
  registerTeardown(() => rm(runDirectory, { recursive: true }));

  // Both must settle before a teardown, or the slower one would leave its processes running.
  const results = await Promise.allSettled([setUpApp(runDirectory), setUpServer(runDirectory)]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await runTeardown().catch(console.error);
    throw failure.reason;
  }
  return runTeardown;
}
