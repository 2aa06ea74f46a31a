import {
  getFadeGain,
  getPhaseIncrement,
  getSampleCount,
  measureRms,
  mixSignal,
  renderSignal,
  type RandomGenerator,
} from './signal';

export interface WaterSettings {
  /** Mean time between two wave crests. */
  wavePeriodS: number;
  /** 0 is a steady stream; near 1, the sound almost stops between waves. */
  modulationDepth: number;
  /** Low-pass cutoff at a wave crest. */
  cutoffHz: number;
  bubblesPerSecond: number;
}

const HIGH_PASS_CUTOFF_HZ = 160;
const WAVE_ATTACK_RATIO = 0.35;
const BUBBLE_DURATION_S = 0.08;
const BUBBLE_ATTACK_S = 0.006;

/** A one-pole low-pass filter whose cutoff may change with every sample. */
function createLowPassFilter(): (input: number, cutoffHz: number) => number {
  const state = { output: 0 };
  return (input, cutoffHz) => {
    const increment = getPhaseIncrement(cutoffHz);
    state.output += (increment / (1 + increment)) * (input - state.output);
    return state.output;
  };
}

/** Overlapping waves of varying period and height, each with a shorter attack than release. */
function renderWaveEnvelope(
  wavePeriodS: number,
  durationS: number,
  getRandom: RandomGenerator,
): Float32Array {
  const envelope = new Float32Array(getSampleCount(durationS));
  const waveDurationS = 1.25 * wavePeriodS;
  const wave = renderSignal(waveDurationS, (timeS) => {
    const progress = timeS / waveDurationS;
    return getFadeGain(Math.min(progress / WAVE_ATTACK_RATIO, (1 - progress) / (1 - WAVE_ATTACK_RATIO)));
  });
  for (let offsetS = 0; offsetS < durationS; offsetS += wavePeriodS * getRandom(0.85, 1.15)) {
    mixSignal(envelope, wave, { offsetS, gain: getRandom(0.7, 1) });
  }
  return envelope;
}

/** An air bubble in water sounds like a damped sine wave of rising frequency. */
function renderBubble(frequencyHz: number): Float32Array {
  return renderSignal(BUBBLE_DURATION_S, (timeS) => {
    const progress = timeS / BUBBLE_DURATION_S;
    const envelope = getFadeGain(timeS / BUBBLE_ATTACK_S) * (1 - progress) ** 4;
    return envelope * Math.sin(2 * Math.PI * frequencyHz * timeS * (1 + 0.2 * progress));
  });
}

/** Band-passed noise that becomes louder and brighter with each wave, plus optional bubbles. */
export function renderWater(
  { wavePeriodS, modulationDepth, cutoffHz, bubblesPerSecond }: WaterSettings,
  durationS: number,
  getRandom: RandomGenerator,
): Float32Array {
  const envelope = renderWaveEnvelope(wavePeriodS, durationS, getRandom);
  const filterFirstStage = createLowPassFilter();
  const filterSecondStage = createLowPassFilter();
  const extractLowBand = createLowPassFilter();
  const samples = renderSignal(durationS, (_, index) => {
    const gain = 1 - modulationDepth * (1 - (envelope[index] ?? 0));
    const currentCutoffHz = cutoffHz * (0.4 + 0.6 * gain);
    const noise = filterFirstStage(getRandom(-1, 1), currentCutoffHz);
    const lowPassed = filterSecondStage(noise, currentCutoffHz);
    return gain * (lowPassed - extractLowBand(lowPassed, HIGH_PASS_CUTOFF_HZ));
  });

  const noiseRms = measureRms(samples);
  for (let bubbleIndex = 0; bubbleIndex < bubblesPerSecond * durationS; bubbleIndex += 1) {
    mixSignal(samples, renderBubble(450 * 2 ** getRandom(0, 2.2)), {
      offsetS: getRandom(0, durationS),
      // Cubing the random value makes most bubbles faint and a few distinct.
      gain: 4 * noiseRms * getRandom(0, 1) ** 3,
    });
  }
  return samples;
}
