import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { phoneServices } from '../../src/phone/services';
import type { Services } from '../../src/services/services';
import { createStandInBilling } from '../billing';
import { DEV_API_PORT } from '../ports';
import { standInSignIn } from '../signIn';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEV_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export const simulatorServices: Services = {
  ...phoneServices,
  apiUrl: `http://${DEV_HOST}:${DEV_API_PORT}`,
  signIn: standInSignIn,
  billing: createStandInBilling(
    createAsyncStorage('test-store'),
    phoneServices.dialogs,
  ),
};
