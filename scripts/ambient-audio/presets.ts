import type { TrackPreset } from './track';

const PURE_HARMONICS = [1, 0.14, 0.03];
const WARM_HARMONICS = [1, 0.35, 0.12, 0.04];
const HOLLOW_HARMONICS = [1, 0.08, 0.2, 0.02, 0.04];
const BRIGHT_HARMONICS = [1, 0.5, 0.24, 0.11, 0.05, 0.02];

/** Keyed by meditation id. Some cues refer to the stream, waves or water of their track. */
export const TRACK_PRESETS: Record<string, TrackPreset> = {
  // D major, with small waves on a lake.
  arriving: {
    seed: 101,
    rootNote: 50,
    bellPeakDb: -15,
    pad: {
      chords: [
        [0, 7, 16, 26],
        [5, 12, 21, 28],
        [0, 12, 19, 28],
        [7, 14, 21, 26],
      ],
      chordDurationS: 18,
      harmonicGains: WARM_HARMONICS,
      rmsDb: -30,
    },
    water: {
      wavePeriodS: 6.5,
      modulationDepth: 0.6,
      cutoffHz: 1100,
      bubblesPerSecond: 4,
      rmsDb: -37,
    },
    chimes: { notes: [19, 24, 26, 28, 31], meanIntervalS: 13, peakDb: -31 },
  },
  // G major, with a stream in front of a few long notes.
  'sounds-around-you': {
    seed: 202,
    rootNote: 55,
    bellPeakDb: -15,
    pad: {
      chords: [
        [0, 7, 14],
        [0, 9, 16],
        [-3, 7, 16],
        [-5, 7, 14],
      ],
      chordDurationS: 24,
      harmonicGains: HOLLOW_HARMONICS,
      rmsDb: -33,
    },
    water: {
      wavePeriodS: 13,
      modulationDepth: 0.2,
      cutoffHz: 1700,
      bubblesPerSecond: 45,
      rmsDb: -34,
    },
    chimes: { notes: [12, 14, 16, 19, 21], meanIntervalS: 17, peakDb: -32 },
  },
  // Open fifths on C, with waves distinct enough to count.
  'counting-breaths': {
    seed: 303,
    rootNote: 48,
    bellPeakDb: -15,
    pad: {
      chords: [
        [0, 7, 12, 19],
        [0, 7, 14, 24],
        [0, 12, 19, 26],
      ],
      chordDurationS: 32,
      harmonicGains: BRIGHT_HARMONICS,
      rmsDb: -34,
    },
    water: {
      wavePeriodS: 8,
      modulationDepth: 0.9,
      cutoffHz: 1400,
      bubblesPerSecond: 0,
      rmsDb: -32,
    },
  },
  // A major pentatonic, with frequent chimes and a distant brook.
  walking: {
    seed: 404,
    rootNote: 57,
    bellPeakDb: -15,
    pad: {
      chords: [
        [-12, 0, 7, 16],
        [-7, 0, 9, 16],
        [-3, 4, 12, 19],
        [-5, 2, 9, 14],
      ],
      chordDurationS: 15,
      harmonicGains: WARM_HARMONICS,
      rmsDb: -31,
    },
    water: {
      wavePeriodS: 17,
      modulationDepth: 0.35,
      cutoffHz: 2100,
      bubblesPerSecond: 16,
      rmsDb: -40,
    },
    chimes: { notes: [7, 9, 12, 14, 16, 19], meanIntervalS: 5, peakDb: -27 },
  },
  // F major, with full chords and little water.
  kindness: {
    seed: 505,
    rootNote: 53,
    bellPeakDb: -15,
    pad: {
      chords: [
        [0, 7, 16, 23],
        [-3, 9, 16, 24],
        [-7, 9, 12, 19],
        [-5, 7, 14, 21],
      ],
      chordDurationS: 20,
      harmonicGains: BRIGHT_HARMONICS,
      rmsDb: -29.5,
    },
    water: {
      wavePeriodS: 11,
      modulationDepth: 0.5,
      cutoffHz: 700,
      bubblesPerSecond: 0,
      rmsDb: -41,
    },
    chimes: { notes: [12, 16, 19, 21], meanIntervalS: 10, peakDb: -30 },
  },
  // E Lydian, with high chords and long, wind-like swells.
  'passing-clouds': {
    seed: 606,
    rootNote: 52,
    bellPeakDb: -15,
    pad: {
      chords: [
        [0, 11, 19, 28],
        [2, 14, 21, 30],
        [4, 16, 23, 26],
        [0, 14, 19, 23],
      ],
      chordDurationS: 26,
      harmonicGains: PURE_HARMONICS,
      rmsDb: -31,
    },
    water: {
      wavePeriodS: 19,
      modulationDepth: 0.65,
      cutoffHz: 1900,
      bubblesPerSecond: 0,
      rmsDb: -37,
    },
  },
  // E flat major over a constant root, with a steady shore.
  'room-for-fear': {
    seed: 707,
    rootNote: 51,
    bellPeakDb: -16,
    pad: {
      chords: [
        [0, 7, 14, 19],
        [0, 9, 17, 24],
        [0, 7, 16, 21],
        [0, 5, 14, 21],
      ],
      chordDurationS: 28,
      harmonicGains: HOLLOW_HARMONICS,
      rmsDb: -31,
    },
    water: {
      wavePeriodS: 10,
      modulationDepth: 0.7,
      cutoffHz: 950,
      bubblesPerSecond: 1,
      rmsDb: -34,
    },
  },
  // B flat major, low and quiet, with harbour water and a softer bell.
  'towards-sleep': {
    seed: 808,
    rootNote: 46,
    bellPeakDb: -23,
    pad: {
      chords: [
        [0, 12, 19, 28],
        [5, 12, 21, 24],
        [0, 16, 19, 26],
        [2, 17, 21, 24],
      ],
      chordDurationS: 36,
      harmonicGains: PURE_HARMONICS,
      rmsDb: -32,
    },
    water: {
      wavePeriodS: 12,
      modulationDepth: 0.6,
      cutoffHz: 600,
      bubblesPerSecond: 2,
      rmsDb: -37,
    },
  },
};
