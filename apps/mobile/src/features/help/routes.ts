import { EmergencyScreen } from './screens/EmergencyScreen';
import { HelpNowScreen } from './screens/HelpNowScreen';
import { TalkDownScreen } from './screens/TalkDownScreen';
import { TrustedContactScreen } from './screens/TrustedContactScreen';

export const helpRoutes = {
  HelpNow: { screen: HelpNowScreen, linking: 'help' },
  TalkDown: TalkDownScreen,
  Emergency: EmergencyScreen,
};

/** Calling the contact works while the app is locked; changing it does not. */
export const trustedContactRoutes = { TrustedContact: TrustedContactScreen };
