import { PointsScreen } from './screens/PointsScreen';

export const pointsRoutes = { Points: PointsScreen };
