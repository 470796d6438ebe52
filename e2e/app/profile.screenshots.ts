import { getDaysAgo } from '../../test/support/creator';
import {
  getButton,
  getField,
  getText,
  openTab,
  setDevSetting,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { captureQueryStates, captureState } from '../support/states';

test('free creator', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.generatePitch('Dewleaf Skin');
  await page.goto('/profile');
  await captureState(page, 'profile/free', 'Free plan');

  await setDevSetting(page, 'permissions', 'denied');
  await page.getByRole('switch').click();
  await captureState(page, 'profile/notifications-denied-snackbar', 'Notifications are off');

  await getButton(page, /Export pipeline/).click();
  await captureState(page, 'profile/empty-export-snackbar', 'nothing to export');

  await getButton(page, /Delete account/).click();
  await captureState(page, 'profile/delete-dialog', 'Delete your account?');
});

test('Pro creator', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.request('POST', '/dev/entitlement', { pro: true, expiresAt: getDaysAgo(-365) });
  await page.goto('/profile');
  await page.getByRole('switch').click();
  await captureState(page, 'profile/pro', 'Pitchfinch Pro');
  await captureState(page, 'profile/account', 'Privacy');
});

test('offline with an unsent edit', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/profile');
  await getText(page, 'Free plan').waitFor();
  await openTab(page, 'sparks');
  await getText(page, 'Why now').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Save brand').first().click();
  await openTab(page, 'profile');
  await captureState(page, 'profile/offline', 'You’re offline');

  await getButton(page, /Sign out/).click();
  await captureState(page, 'profile/sign-out-dialog', 'Sign out now?');
});

test('edit form', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/profile');
  await getButton(page, 'Edit profile').click();
  await captureState(page, 'profile/edit', 'Your name');

  await getField(page, 'Instagram followers').fill('lots');
  await getButton(page, 'Save').click();
  await captureState(page, 'profile/edit-invalid', 'Enter a count');

  await getField(page, 'Instagram followers').fill('9k');
  await failRequests(page, '/profile');
  await getButton(page, 'Save').click();
  await captureState(page, 'profile/edit-error', 'Something went wrong');

  await getButton(page, 'Close').click();
  await captureState(page, 'profile/discard-dialog', 'Discard your changes?');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  await captureQueryStates(page, 'profile/', { screenPath: '/profile', apiPath: '/profile' });
});
