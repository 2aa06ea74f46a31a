import { execa, type Options } from 'execa';

import { registerTeardown } from './teardown';

const START_TIMEOUT_MS = 120_000;

interface ProcessOptions extends Pick<Options, 'cwd' | 'env'> {
  /** The output that shows that the process is ready. Later output is forwarded to stderr. */
  readyPattern: RegExp;
}

/** Starts a process that runs until teardown, and resolves when it is ready. */
export function startProcess(
  executable: string,
  args: string[],
  { readyPattern, ...options }: ProcessOptions,
): Promise<void> {
  const subprocess = execa(executable, args, { ...options, all: true, buffer: false, reject: false });
  let output = '';
  let isReady = false;

  registerTeardown(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });

  return new Promise((resolve, reject) => {
    const rejectStart = (reason: string): void =>
      reject(new Error(`\`${executable} ${args.join(' ')}\` ${reason}\n${output}`));

    setTimeout(rejectStart, START_TIMEOUT_MS, `was not ready within ${START_TIMEOUT_MS} ms.`).unref();
    void subprocess.then(({ code, exitCode }) => rejectStart(`ended with ${String(code ?? exitCode)}.`));
    subprocess.all.on('data', (chunk: Buffer) => {
      if (isReady) {
        process.stderr.write(chunk);
        return;
      }
      output += chunk.toString();
      isReady = readyPattern.test(output);
      if (isReady) resolve();
    });
  });
}
