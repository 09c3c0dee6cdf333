import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncScreen } from './SyncScreen';

export const accountScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  Sync: SyncScreen,
};
