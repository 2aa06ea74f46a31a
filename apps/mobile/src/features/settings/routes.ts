import { BackupScreen } from './screens/BackupScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = { Settings: SettingsScreen, Backup: BackupScreen, Privacy: PrivacyScreen };
