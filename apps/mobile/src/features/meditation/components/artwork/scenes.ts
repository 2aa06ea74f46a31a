import type { Meditation } from '@leeward/core';

import type { Gradient } from '../../../../theme';

interface Scene {
  /** From the zenith to the horizon. */
  sky: Gradient;
  /** From the farthest wave to the nearest. */
  water: readonly [string, string, string];
  /** The moon's centre, in percent of the width and height. */
  moon: { x: number; y: number };
  hasStars?: boolean;
}

export const SCENES: Record<Meditation['palette'], Scene> = {
  dusk: {
    sky: ['#312E81', '#9D4EDD', '#FB9F89'],
    water: ['#6D3FD1', '#47229A', '#28115C'],
    moon: { x: 50, y: 56 },
    hasStars: true,
  },
  dawn: {
    sky: ['#7C6BE6', '#F08FB4', '#FFCF9E'],
    water: ['#B455B0', '#7A3596', '#47206E'],
    moon: { x: 50, y: 55 },
  },
  night: {
    sky: ['#0B0B2B', '#1E1B5E', '#5B4FD0'],
    water: ['#2E2A86', '#1E1B60', '#131040'],
    moon: { x: 70, y: 28 },
    hasStars: true,
  },
  sea: {
    sky: ['#1E3A8A', '#1C8FD1', '#8EE6F0'],
    water: ['#0F7DB8', '#0B568F', '#0B3260'],
    moon: { x: 34, y: 54 },
  },
  forest: {
    sky: ['#0B3B45', '#178A78', '#B5E8B0'],
    water: ['#14806C', '#0D5C52', '#083A38'],
    moon: { x: 68, y: 36 },
    hasStars: true,
  },
  mist: {
    sky: ['#5B6799', '#9AA5CE', '#DDD9EE'],
    water: ['#7C86B8', '#525C8F', '#343B66'],
    moon: { x: 62, y: 38 },
  },
  ember: {
    sky: ['#4A1248', '#C93A5B', '#FDAE5C'],
    water: ['#B02F55', '#7A1D48', '#471233'],
    moon: { x: 38, y: 55 },
  },
  meadow: {
    sky: ['#3E8FC4', '#8CCDB5', '#F3E59A'],
    water: ['#5C9E52', '#33733F', '#1C4A31'],
    moon: { x: 60, y: 48 },
  },
};

/** Positions in percent of the width and height, and radii in dp. */
export const STARS = [
  { x: 9, y: 14, radius: 1.2 },
  { x: 18, y: 31, radius: 0.8 },
  { x: 31, y: 9, radius: 1 },
  { x: 44, y: 21, radius: 1.4 },
  { x: 57, y: 8, radius: 0.8 },
  { x: 78, y: 11, radius: 1 },
  { x: 86, y: 33, radius: 0.8 },
  { x: 93, y: 17, radius: 1.4 },
];
