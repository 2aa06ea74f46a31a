import { AccountScreen } from './screens/AccountScreen';

export const communityRoutes = { Account: AccountScreen };
