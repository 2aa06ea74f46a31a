export interface TimelinePosition<Step> {
  step: Step;
  stepIndex: number;
  /** Seconds until the step ends. */
  remainingS: number;
}

/** Finds the step that is running after `elapsedS`. Steps of 0 s are skipped. Returns null after the last one. */
export function findTimelinePosition<Step extends { seconds: number }>(
  steps: readonly Step[],
  elapsedS: number,
): TimelinePosition<Step> | null {
  let stepEndS = 0;
  for (const [stepIndex, step] of steps.entries()) {
    stepEndS += step.seconds;
    if (elapsedS < stepEndS) return { step, stepIndex, remainingS: stepEndS - elapsedS };
  }
  return null;
}

export function getTimelineDurationS(steps: readonly { seconds: number }[]): number {
  return steps.reduce((total, { seconds }) => total + seconds, 0);
}
