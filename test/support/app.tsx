import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, RefreshControl } from 'react-native';

import { App } from '@/src/App';

import type { Creator, CreatorOptions } from './creator';
import type { Interceptor } from './network';
import { createPhone, type Phone } from './phone';
import { createAccount } from './server';

// expo-router's testing library mocks Reanimated, and the real one works under Jest.
jest.dontMock('react-native-reanimated');

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

configure({ asyncUtilTimeout: 10_000 });

// Real responses and timers update the app at any moment, as on a phone, and not only inside act().
beforeAll(() => void Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false));

// Loading every route now keeps compile time out of the first test's timeout.
const routes = getMockContext('app');
routes.keys().forEach((key) => routes(key));

type Scope = Pick<typeof screen, 'findByRole'>;

export async function launchApp(phone: Phone) {
  render(<App services={phone.services} routes={routes} />);
  await screen.findAllByRole('heading');
}

interface LaunchOptions extends CreatorOptions {
  /** Runs before the app starts. */
  arrange?: (creator: Creator, phone: Phone) => unknown;
}

/** Launches the app, signed in to a new account. */
export async function launchAsNewCreator({ arrange, ...options }: LaunchOptions = {}) {
  const creator = await createAccount(options);
  const phone = await createPhone(creator);
  await arrange?.(creator, phone);
  await launchApp(phone);
  return { creator, phone };
}

export async function restartApp(phone: Phone) {
  await screen.unmountAsync();
  await launchApp(phone);
}

/** Waits until the control exists and is enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button', scope: Scope = screen) {
  await fireEventAsync.press(await scope.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: 'sparks' | 'brands' | 'pitch' | 'pipeline' | 'profile') {
  await fireEventAsync.press(await screen.findByTestId(`tab-${name}`));
}

export async function setHasNetwork(phone: Phone, hasNetwork: boolean) {
  await act(async () => phone.network.setHasNetwork(hasNetwork));
}

export async function changeAppState(status: AppStateStatus) {
  await act(async () => {
    for (const listener of appStateListeners) listener(status);
  });
}

export async function navigateTo(href: Href) {
  await act(async () => router.navigate(href));
}

export async function openBrand(creator: Creator, brandName: string) {
  await navigateTo(`/brand/${(await creator.findBrand(brandName)).id}`);
}

export async function openEntry(creator: Creator, brandName: string) {
  await navigateTo(`/entry/${(await creator.findBrand(brandName)).id}`);
}

/** Opens the composer through the brand's spark and waits for the generated email. */
export async function generateFromSpark(brandName = 'Dewleaf Skin') {
  await press(`Pitch ${brandName}`);
  await press('Generate');
  await screen.findByLabelText('Subject');
}

export async function expectText(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text)).not.toHaveLength(0));
}

export async function expectNoText(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** Waits until the creator's pipeline on the server matches `expectedEntries`. */
export async function expectServerEntries(creator: Creator, expectedEntries: object[]) {
  await waitFor(async () => expect(await creator.listEntries()).toMatchObject(expectedEntries));
}

/** Waits until the phone's disk holds `text`. The cache is written shortly after a response. */
export async function waitUntilStored(phone: Phone, text: string) {
  await waitFor(() =>
    expect([...phone.disk.values()].some((value) => value.includes(text))).toBe(true),
  );
}

/** Pulls down the list of every mounted screen. */
export async function pullToRefresh() {
  await act(async () => {
    for (const control of screen.UNSAFE_getAllByType(RefreshControl)) control.props.onRefresh();
  });
}

/** Answers the requests whose method and path match `pattern` with `interceptor`. */
export function interceptRequests(phone: Phone, pattern: RegExp, interceptor: Interceptor) {
  phone.network.setInterceptor((request, forward) =>
    pattern.test(`${request.method} ${request.path}`) ? interceptor(request, forward) : forward(),
  );
}

export function countRequests(phone: Phone, pattern: RegExp): number {
  return phone.network.exchanges.filter(({ request }) =>
    pattern.test(`${request.method} ${request.path}`),
  ).length;
}
