import { HealthChecklistScreen } from './screens/HealthChecklistScreen';
import { InteroceptiveExerciseScreen } from './screens/InteroceptiveExerciseScreen';
import { InteroceptiveExposureScreen } from './screens/InteroceptiveExposureScreen';

export const interoceptiveExposureRoutes = {
  InteroceptiveExposure: InteroceptiveExposureScreen,
  InteroceptiveExercise: InteroceptiveExerciseScreen,
  HealthChecklist: HealthChecklistScreen,
};
