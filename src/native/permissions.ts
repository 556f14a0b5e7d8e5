import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { Permissions } from '../shared/services';

export const permissions: Permissions = {
  async requestAccess(source) {
    // The system photo pickers grant access to the chosen photo alone, and need no permission.
    if (source === 'library') {
      return 'granted';
    }
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === 'limited' ? 'granted' : status;
  },

  openSystemSettings: () => openSettings(),
};
