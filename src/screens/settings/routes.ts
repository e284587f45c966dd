import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
};
