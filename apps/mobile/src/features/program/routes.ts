import { RecoveryProgramScreen } from './screens/RecoveryProgramScreen';

export const programRoutes = { RecoveryProgram: RecoveryProgramScreen };
