import { AttributionsScreen } from './AttributionsScreen';
import { AccountDeletionScreen } from './AccountDeletionScreen';
import { LanguageScreen } from './LanguageScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  Password: PasswordScreen,
  Language: LanguageScreen,
  Attributions: AttributionsScreen,
  DeleteAccount: AccountDeletionScreen,
};
