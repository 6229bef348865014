import { CenterEditorScreen } from '@/screens/centers/CenterEditorScreen';
import { CenterListScreen } from '@/screens/centers/CenterListScreen';
import { CenterPickerScreen } from '@/screens/centers/CenterPickerScreen';
import { PasswordScreen } from '@/screens/settings/PasswordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { ScreenMap } from '../types';

export type SettingsRoutes = {
  CenterPicker: undefined;
  Centers: undefined;
  CenterEditor: { centerId: string };
  Settings: undefined;
  ChangePassword: undefined;
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  CenterPicker: CenterPickerScreen,
  Centers: CenterListScreen,
  CenterEditor: CenterEditorScreen,
  Settings: SettingsScreen,
  ChangePassword: PasswordScreen,
};
