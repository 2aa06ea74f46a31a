type TeardownStep = () => unknown;

const steps: TeardownStep[] = [];

export function registerTeardown(step: TeardownStep): void {
  steps.push(step);
}

/** Runs the registered steps in reverse order. A failing step does not skip the others. */
export async function runTeardown(): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps.splice(0).reverse()) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `Teardown failed: ${errors.join('\n')}`);
}
