import { deviceServices } from '@/src/services/device';
import type { Services } from '@/src/services/interfaces';
import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { type BillingResponse, createFakeBilling } from './fake-billing';
import { DEV_API_PORT, TEST_ACCOUNTS } from './settings';

function promptForChoice<Choice extends string>(title: string, choices: Choice[]): Promise<Choice> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      undefined,
      choices.map((choice) => ({ text: choice, onPress: () => resolve(choice) })),
    ),
  );
}

/** The real device services, with fakes for Google and the store only. */
export function createPhoneServices(): Services {
  // The development server runs on the same computer as Metro.
  const apiUrl = `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${DEV_API_PORT}`;
  return {
    ...deviceServices,
    apiUrl,
    googleSignIn: { requestIdToken: () => promptForChoice('Test account', TEST_ACCOUNTS) },
    billing: createFakeBilling({
      apiUrl,
      tokenStorage: deviceServices.tokenStorage,
      chooseResponse: () =>
        promptForChoice<BillingResponse>('Test store', ['grant', 'refuse', 'fail']),
    }),
  };
}
