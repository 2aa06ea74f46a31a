import { MeasureDetailScreen } from './screens/MeasureDetailScreen';
import { MeasurePracticeScreen } from './screens/MeasurePracticeScreen';

export const measureRoutes = { MeasureDetail: MeasureDetailScreen };

export const measurePracticeRoutes = { MeasurePractice: MeasurePracticeScreen };
