import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = { Settings: SettingsScreen };
