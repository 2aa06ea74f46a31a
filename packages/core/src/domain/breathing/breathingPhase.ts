import { findTimelinePosition, getTimelineDurationS } from '../timeline';

import type { BreathingSettings } from './breathingSettings';

export type BreathingPhase = 'inhale' | 'holdIn' | 'exhale' | 'holdOut';

export interface PhaseStep {
  phase: BreathingPhase;
  seconds: number;
}

export interface BreathingPosition {
  phase: BreathingPhase;
  /** Starts at 1. */
  round: number;
  remainingS: number;
}

/** Lists the phases of one round, without those of 0 s. */
export function listPhases(settings: BreathingSettings): PhaseStep[] {
  const phases: PhaseStep[] = [
    { phase: 'inhale', seconds: settings.inhaleS },
    { phase: 'holdIn', seconds: settings.holdInS },
    { phase: 'exhale', seconds: settings.exhaleS },
    { phase: 'holdOut', seconds: settings.holdOutS },
  ];
  return phases.filter(({ seconds }) => seconds > 0);
}

export function getRoundDurationS(settings: BreathingSettings): number {
  return getTimelineDurationS(listPhases(settings));
}

export function getBreathingDurationS(settings: BreathingSettings): number {
  return getRoundDurationS(settings) * settings.rounds;
}

export function countCompletedRounds(settings: BreathingSettings, elapsedS: number): number {
  return Math.min(settings.rounds, Math.floor(elapsedS / getRoundDurationS(settings)));
}

/** Returns null once the last round has ended. */
export function getBreathingPosition(
  settings: BreathingSettings,
  elapsedS: number,
): BreathingPosition | null {
  const round = countCompletedRounds(settings, elapsedS) + 1;
  const position = findTimelinePosition(listPhases(settings), elapsedS % getRoundDurationS(settings));
  if (!position || round > settings.rounds) return null;
  return { phase: position.step.phase, round, remainingS: position.remainingS };
}

/** Returns how full the lungs are, from 0 to 1, at `roundElapsedS` into a round. Both ends of a breath ease. */
export function getBreathVolume(settings: BreathingSettings, roundElapsedS: number): number {
  const position = findTimelinePosition(listPhases(settings), roundElapsedS);
  if (!position) return 0;
  const easedRemainder = (1 - Math.cos((Math.PI * position.remainingS) / position.step.seconds)) / 2;
  const volumes = { inhale: 1 - easedRemainder, holdIn: 1, exhale: easedRemainder, holdOut: 0 };
  return volumes[position.step.phase];
}

const SAMPLES_PER_SECOND = 8;

/** Samples one round evenly, including both ends. */
export function sampleBreathCurve(settings: BreathingSettings): { timeS: number; volume: number }[] {
  return Array.from({ length: getRoundDurationS(settings) * SAMPLES_PER_SECOND + 1 }, (_, index) => {
    const timeS = index / SAMPLES_PER_SECOND;
    return { timeS, volume: getBreathVolume(settings, timeS) };
  });
}
