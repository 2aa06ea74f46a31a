import { MeditationPlayerScreen } from './screens/MeditationPlayerScreen';

export const meditationRoutes = { MeditationPlayer: MeditationPlayerScreen };
