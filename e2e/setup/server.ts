import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

import {
  BACKEND_DIRECTORY,
  DATABASE_SETUP_COMMANDS,
  DEVELOPMENT_ENVIRONMENT,
  findPythonExecutable,
} from '../../scripts/support/backend';

import { LOOPBACK_HOST } from './loopback';
import { startProcess } from './processes';
import { startSmtpListener } from './smtp';
import { registerTeardown } from './teardown';

interface PythonRuntime {
  executable: string;
  options: { cwd: string; env: Record<string, string> };
}

export interface ServerDetails {
  apiUrl: string;
  mailboxPath: string;
  python: PythonRuntime;
}

/** Keeps the host and role of DATABASE_URL, but never uses its database. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function createDatabase(databaseName: string, python: PythonRuntime): Promise<void> {
  registerTeardown(() =>
    execa('dropdb', [
      '--if-exists',
      '--force',
      '--maintenance-db',
      buildDatabaseUrl('postgres'),
      databaseName,
    ]),
  );
  for (const command of DATABASE_SETUP_COMMANDS) {
    await execa(python.executable, command, python.options);
  }
}

async function startRedis(runDirectory: string): Promise<string> {
  const port = await getPort({ host: LOOPBACK_HOST });
  await startProcess('redis-server', ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', ''], {
    cwd: runDirectory,
    readyPattern: /Ready to accept connections/,
  });
  return `redis://${LOOPBACK_HOST}:${port}/0`;
}

async function startUvicorn({ executable, options }: PythonRuntime): Promise<string> {
  const port = await getPort({ host: LOOPBACK_HOST });
  await startProcess(
    executable,
    [
      '-m',
      'uvicorn',
      'config.asgi:application',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-access-log',
    ],
    { ...options, readyPattern: /Uvicorn running on/ },
  );
  return `http://${LOOPBACK_HOST}:${port}`;
}

function startCeleryWorker({ executable, options }: PythonRuntime): Promise<void> {
  return startProcess(
    executable,
    ['-m', 'celery', '--app=config', 'worker', '--pool=solo', '--without-mingle', '--without-gossip'],
    { ...options, readyPattern: /\[queues\]/ },
  );
}

/** Starts the API with its own database, Redis, Celery worker and SMTP listener. */
export async function startServer(runDirectory: string): Promise<ServerDetails> {
  const databaseName = `leeward_e2e_${randomBytes(4).toString('hex')}`;
  const mailboxPath = path.join(runDirectory, 'mailbox.jsonl');
  const env = {
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: buildDatabaseUrl(databaseName),
    EMAIL_URL: await startSmtpListener(mailboxPath),
    MEDIA_ROOT: path.join(runDirectory, 'media'),
    REDIS_URL: await startRedis(runDirectory),
  };
  const python = { executable: findPythonExecutable(), options: { cwd: BACKEND_DIRECTORY, env } };

  await createDatabase(databaseName, python);
  const [apiUrl] = await Promise.all([startUvicorn(python), startCeleryWorker(python)]);
  return { apiUrl, mailboxPath, python };
}
