import { type BillingResponse, createFakeBilling } from '@/dev/fake-billing';
import type { Services, TokenStorage } from '@/src/services/interfaces';

import { type Creator, serializeAuthRecord } from './creator';
import { type Network, startNetwork } from './network';
import { createFakeStorage } from './storage';

const openNetworks: Network[] = [];

afterAll(() => Promise.all(openNetworks.map((network) => network.close())));

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A phone's disk, network and device services. With `creator`, it is signed in to that account. */
export async function createPhone(creator?: Creator) {
  const network = await startNetwork(creator?.apiUrl);
  openNetworks.push(network);
  const disk = new Map<string, string>(creator && [['auth', serializeAuthRecord(creator)]]);
  const keychain = { token: creator?.token ?? null };
  const tokenStorage: TokenStorage = {
    readToken: async () => keychain.token,
    writeToken: async (token) => void (keychain.token = token),
    clearToken: async () => void (keychain.token = null),
  };
  const chooseBillingResponse = jest.fn(async (): Promise<BillingResponse> => 'grant');

  const services = jest.mocked<Services>({
    apiUrl: network.url,
    tokenStorage,
    storage: createFakeStorage(disk),
    connectivity: network,
    googleSignIn: { requestIdToken: jest.fn(async () => creator?.idToken ?? crypto.randomUUID()) },
    billing: createFakeBilling({
      apiUrl: network.url,
      tokenStorage,
      chooseResponse: chooseBillingResponse,
    }),
    notifications: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      scheduleWeeklyReminder: jest.fn(async () => {}),
      cancelWeeklyReminder: jest.fn(async () => {}),
      subscribeToReminderTaps: jest.fn(() => () => {}),
    },
    imageCapture: { capturePng: jest.fn(async () => 'file:///win.png') },
    sharing: {
      sharePng: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    photos: { saveImage: jest.fn(async () => 'saved' as const) },
  });

  return { services, network, disk, keychain, chooseBillingResponse };
}
