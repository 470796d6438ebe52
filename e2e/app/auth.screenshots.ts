import { randomUUID } from 'node:crypto';

import { getButton, prepareStorage, setDevSetting, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { disconnectApi, failRequests } from '../support/network';
import { captureState, getBusyButton } from '../support/states';

test('welcome and sign-in failures', async ({ page }) => {
  await prepareStorage(page, { 'dev.account': 'fail' });
  await page.goto('/');
  await captureState(page, 'auth/welcome', 'Continue with Google');

  await getButton(page, 'Continue with Google').click();
  await captureState(page, 'auth/sign-in-error', 'Google didn’t confirm your account.');

  await setDevSetting(page, 'account', randomUUID());
  await disconnectApi(page);
  await getButton(page, 'Retry').click();
  await captureState(page, 'auth/sign-in-offline', 'Check your connection');

  await setDevSetting(page, 'account', 'stall');
  await getButton(page, 'Retry').click();
  await captureState(page, 'auth/signing-in', getBusyButton(page));
});

test('expired session', async ({ page }) => {
  await signInNewCreator(page);
  await failRequests(page, '/sparks', 401, 'invalid_token');
  await page.goto('/');
  await captureState(page, 'auth/session-expired', 'Please sign in again');
});
