/**
 * Fakes for the browser preview. These `localStorage` keys control them:
 *
 * - `dev.apiUrl`: the server's origin
 * - `dev.account`: the ID token, or "fail"
 * - `dev.billing`: "grant", "refuse", "fail", "stall" or "unavailable"
 * - `dev.plans`: "fail" or "stall"
 * - `dev.permissions`: "denied"
 */
import { unavailableBilling } from '@/src/services/device/billing';
import type {
  Billing,
  Connectivity,
  ImageCapture,
  Services,
  TokenStorage,
} from '@/src/services/interfaces';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';

import { type BillingResponse, createFakeBilling } from './fake-billing';
import { DEV_API_PORT, TEST_ACCOUNTS } from './settings';

/** Reads a setting. The value "fail" rejects, and "stall" never settles. */
async function readSetting(name: string): Promise<string | null> {
  const value = localStorage.getItem(`dev.${name}`);
  if (value === 'fail') throw new Error(`dev.${name} is set to "fail".`);
  return value === 'stall' ? new Promise(() => {}) : value;
}

async function hasPermission(): Promise<boolean> {
  return (await readSetting('permissions')) !== 'denied';
}

async function downloadFile(fileName: string, url: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem('dev.token'),
  writeToken: async (token) => localStorage.setItem('dev.token', token),
  clearToken: async () => localStorage.removeItem('dev.token'),
};

const connectivity: Connectivity = {
  subscribeToNetwork(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** Captures a copy of `view`, because a scaled ancestor makes the web renderer misplace text. */
const capturePng: ImageCapture['capturePng'] = async (view, size) => {
  if (!(view instanceof HTMLElement)) throw new TypeError('view is not an HTML element.');
  const copy = view.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, { position: 'fixed', top: '0', left: '0', zIndex: '-1' });
  document.getElementById('root')?.prepend(copy);
  try {
    return await captureRef(copy, { ...size, format: 'png', result: 'data-uri' });
  } finally {
    copy.remove();
  }
};

function createBrowserBilling(apiUrl: string): Billing {
  if (localStorage.getItem('dev.billing') === 'unavailable') return unavailableBilling;
  const billing = createFakeBilling({
    apiUrl,
    tokenStorage,
    chooseResponse: async () => ((await readSetting('billing')) ?? 'grant') as BillingResponse,
  });
  return { ...billing, getPlans: () => readSetting('plans').then(billing.getPlans) };
}

export function createBrowserServices(): Services {
  const apiUrl =
    localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${DEV_API_PORT}`;
  return {
    apiUrl,
    tokenStorage,
    connectivity,
    storage: AsyncStorage,
    billing: createBrowserBilling(apiUrl),
    googleSignIn: {
      requestIdToken: async () => (await readSetting('account')) ?? TEST_ACCOUNTS[0],
    },
    notifications: {
      hasPermission,
      requestPermission: hasPermission,
      scheduleWeeklyReminder: async () => {},
      cancelWeeklyReminder: async () => {},
      subscribeToReminderTaps: () => () => {},
    },
    imageCapture: {
      capturePng,
    },
    sharing: {
      deleteSharedFiles: async () => {},
      sharePng: (uri) => downloadFile('win.png', uri),
      shareCsv: (fileName, content) =>
        downloadFile(fileName, URL.createObjectURL(new Blob([content]))),
    },
    photos: {
      async saveImage(uri) {
        if (!(await hasPermission())) return 'denied';
        await downloadFile('win.png', uri);
        return 'saved';
      },
    },
  };
}
