import { TherapistSummaryScreen } from './screens/TherapistSummaryScreen';

export const therapistSummaryRoutes = { TherapistSummary: TherapistSummaryScreen };
