import { BreathingSessionScreen } from './screens/BreathingSessionScreen';

export const breathingRoutes = { BreathingSession: BreathingSessionScreen };
