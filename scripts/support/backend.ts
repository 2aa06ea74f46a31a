import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export const DEVELOPMENT_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'config.settings.development',
  PYTHONUNBUFFERED: '1',
};

/** Python arguments that create and fill a development database. Each command is idempotent. */
export const DATABASE_SETUP_COMMANDS = [
  ['manage.py', 'create_database'],
  ['manage.py', 'migrate', '--verbosity', '0'],
  ['manage.py', 'import_content'],
  ['../dev/demo/load_demo_community.py'],
];

/** Returns the interpreter of the server's virtual environment, which starts faster than `poetry run`. */
export function findPythonExecutable(): string {
  const { error, status, stdout } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import django, sys; print(sys.executable)'],
    { cwd: BACKEND_DIRECTORY, encoding: 'utf8' },
  );
  if (error) throw new Error('poetry was not found on PATH. Install Poetry 2.');
  if (status !== 0) throw new Error("The server's packages are missing. Run `poetry -C backend install`.");
  return stdout.trim();
}

/** Runs each list of Python arguments in backend/, in order, and throws at the first failure. */
export function runPythonCommands(commands: string[][]): void {
  const pythonExecutable = findPythonExecutable();
  for (const command of commands) {
    const { status } = spawnSync(pythonExecutable, command, {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...DEVELOPMENT_ENVIRONMENT },
      stdio: 'inherit',
    });
    if (status !== 0) throw new Error(`\`python ${command.join(' ')}\` failed.`);
  }
}
