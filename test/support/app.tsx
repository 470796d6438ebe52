import { act, configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/src/App';

import type { CreatorOptions } from './creator';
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

// Loading every route now keeps compile time out of the first test's timeout.
const routes = getMockContext('app');
routes.keys().forEach((key) => routes(key));

type Scope = Pick<typeof screen, 'findByRole'>;

export async function launchApp(phone: Phone) {
  render(<App services={phone.services} routes={routes} />);
  await screen.findAllByRole('heading');
}

/** Launches the app, signed in to a new account. */
export async function launchAsNewCreator(options?: CreatorOptions) {
  const creator = await createAccount(options);
  const phone = await createPhone(creator);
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
