import { CenterPickerScreen } from '@/screens/centers/CenterPickerScreen';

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
};
