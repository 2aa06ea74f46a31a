import { MeditationPlayerScreen } from './screens/MeditationPlayerScreen';

export const meditationRoutes = {
  MeditationPlayer: { screen: MeditationPlayerScreen, options: { animation: 'slide_from_bottom' } },
} as const;
