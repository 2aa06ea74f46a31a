import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import getPort, { portNumbers } from 'get-port';

import { API_MODES, findApiMode } from '../dev/stand-ins/api/modes';

import {
  BACKEND_DIRECTORY,
  DATABASE_SETUP_COMMANDS,
  DEV_DIRECTORY,
  DEVELOPMENT_ENVIRONMENT,
  runPythonCommands,
} from './support/backend';
import { runScript } from './support/runScript';

/** Runs until one command exits. Raw mode gives Expo the terminal for its QR code and key commands. */
async function runCommands(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  await result.catch(() => {
    throw new Error('Stopped because a process failed; see its output above.');
  });
}

function buildExpoCommand(env: Record<string, string>): ConcurrentlyCommandInput {
  // The root tsconfig.json covers dev/, so Expo must not write one there.
  return { command: 'expo start', cwd: DEV_DIRECTORY, env: { ...env, EXPO_NO_TYPESCRIPT_SETUP: '1' } };
}

async function startWithServer(): Promise<void> {
  runPythonCommands(DATABASE_SETUP_COMMANDS);
  const port = await getPort({ port: portNumbers(8000, 8020) });
  console.log(`Server: http://localhost:${port}. Sign-in codes are printed in this terminal.`);

  await runCommands([
    {
      // The server listens on every interface so that a phone on the same network can reach it.
      command: `poetry run uvicorn config.asgi:application --host 0.0.0.0 --port ${port} --reload --log-level warning`,
      cwd: BACKEND_DIRECTORY,
      env: DEVELOPMENT_ENVIRONMENT,
    },
    buildExpoCommand({ EXPO_PUBLIC_API_PORT: String(port) }),
  ]);
}

async function startWithFakeApi(mode: string): Promise<void> {
  if (!findApiMode(mode)) throw new Error(`--mode must be one of ${API_MODES.join(', ')}; got "${mode}".`);
  await runCommands([buildExpoCommand({ EXPO_PUBLIC_FAKE_API_MODE: mode })]);
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { fake: { type: 'boolean' }, mode: { type: 'string' } } });
  if (options.mode && !options.fake) throw new Error('--mode requires --fake.');
  await (options.fake ? startWithFakeApi(options.mode ?? 'normal') : startWithServer());
});
