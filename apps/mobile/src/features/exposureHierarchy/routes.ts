import { ExposureAttemptScreen } from './screens/ExposureAttemptScreen';
import { ExposureHierarchyScreen } from './screens/ExposureHierarchyScreen';
import { ExposureStepEditorScreen } from './screens/ExposureStepEditorScreen';
import { ExposureStepScreen } from './screens/ExposureStepScreen';

export const exposureHierarchyRoutes = {
  ExposureHierarchy: ExposureHierarchyScreen,
  ExposureStep: ExposureStepScreen,
  ExposureStepEditor: ExposureStepEditorScreen,
  ExposureAttempt: ExposureAttemptScreen,
};
