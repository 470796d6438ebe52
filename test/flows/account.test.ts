import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Switch } from 'react-native';

import { COLORS } from '@/constants/tokens';
import {
  expectNoText,
  expectText,
  interceptRequests,
  launchApp,
  launchAsNewCreator,
  navigateTo,
  openTab,
  press,
  pullToRefresh,
  restartApp,
  setHasNetwork,
  typeText,
  waitUntilStored,
} from '@/test/support/app';
import { createErrorResponse } from '@/test/support/network';
import { createPhone } from '@/test/support/phone';
import { createAccount } from '@/test/support/server';

describe('sign-in', () => {
  test('a returning user goes straight to Sparks', async () => {
    const phone = await createPhone();
    phone.services.googleSignIn.requestIdToken.mockResolvedValue((await createAccount()).idToken);
    await launchApp(phone);

    await press('Continue with Google');

    await expectText('Why now');
  });

  test('Retry signs in after a failure', async () => {
    const phone = await createPhone();
    phone.services.googleSignIn.requestIdToken.mockRejectedValueOnce(new Error('Exchange failed.'));
    await launchApp(phone);
    await press('Continue with Google');
    await expectText('Couldn’t sign you in');

    await press('Retry');

    await expectText('About you');
  });

  test('cancelling at Google shows no error', async () => {
    const phone = await createPhone();
    phone.services.googleSignIn.requestIdToken.mockResolvedValue(null);
    await launchApp(phone);

    await press('Continue with Google');

    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a rejected token returns to Welcome', async () => {
    const { phone } = await launchAsNewCreator();
    await expectText('Why now');
    interceptRequests(phone, /./, (_request, forward) =>
      forward({ authorization: 'Bearer expired' }),
    );

    await pullToRefresh();

    await expectText('Please sign in again');
  });
});

describe('profile form', () => {
  test('onboarding does not continue without a name', async () => {
    await launchAsNewCreator({ profile: null });

    await press('Continue');

    await expectText('Enter the name you sign your emails with');
  });

  test('numbers and links are saved as the app understood them', async () => {
    const { creator } = await launchAsNewCreator();
    await navigateTo('/edit-profile');
    await typeText('TikTok followers', '1.2M');
    await typeText('TikTok handle', 'https://www.tiktok.com/@maya.new?lang=en');
    await typeText('Average engagement rate (optional)', '4,5%');
    await typeText('Portfolio link (optional)', 'maya.example/work');

    await press(/^Save$/);

    await expectNoText('Edit profile');
    expect(await creator.request('GET', '/profile')).toMatchObject({
      platforms: [{ followers: 8200 }, { followers: 1_200_000, handle: 'maya.new' }],
      engagementRate: '4.50',
      portfolioUrl: 'https://maya.example/work',
    });
  });

  test('an invalid rate is explained beside its field', async () => {
    await launchAsNewCreator();
    await navigateTo('/edit-profile');
    await typeText('Average engagement rate (optional)', '540');

    await press(/^Save$/);

    await expectText('Enter a rate from 0 to 100, like 5.4');
  });

  test('a failed save keeps what was typed', async () => {
    const { phone } = await launchAsNewCreator();
    interceptRequests(phone, /^PUT/, async () => createErrorResponse(500, 'internal_error'));
    await navigateTo('/edit-profile');
    await typeText('Your name', 'Maya O.');

    await press(/^Save$/);

    await expectText('Something went wrong. Try again in a moment.');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya O.');
  });

  test('leaving with changes asks first', async () => {
    await launchAsNewCreator();
    await navigateTo('/edit-profile');
    await typeText('Your name', 'Maya O.');

    await press('Close');

    await expectText('Discard your changes?');
  });
});

describe('preferences', () => {
  async function turnOnWeeklySparks() {
    await openTab('profile');
    await fireEventAsync(await screen.findByLabelText('Weekly Sparks'), 'valueChange', true);
  }

  test('notification permission is not requested before the toggle is used', async () => {
    const { phone } = await launchAsNewCreator();

    await openTab('profile');

    await expectText('Free plan');
    expect(phone.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('turning on Weekly Sparks schedules the reminder', async () => {
    const { phone } = await launchAsNewCreator();

    await turnOnWeeklySparks();

    await waitFor(() =>
      expect(phone.services.notifications.scheduleWeeklyReminder).toHaveBeenCalled(),
    );
  });

  test('a denied permission reverts the toggle and offers Settings', async () => {
    const { phone } = await launchAsNewCreator();
    phone.services.notifications.requestPermission.mockResolvedValue(false);

    await turnOnWeeklySparks();
    await press('Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false));
  });

  test('tapping the reminder opens Sparks', async () => {
    const { phone } = await launchAsNewCreator();
    await navigateTo('/archived');
    const [[notifyTap]] = phone.services.notifications.subscribeToReminderTaps.mock.calls;

    await act(async () => notifyTap());

    await expectText('Why now');
  });

  test('the first screen after a restart already has the chosen theme', async () => {
    const { phone } = await launchAsNewCreator();
    await openTab('profile');
    await press('Dark', 'radio');
    await setHasNetwork(phone, false);

    await restartApp(phone);

    expect(screen.getByRole('heading', { name: 'Sparks' })).toHaveStyle({
      color: COLORS.dark.text,
    });
  });
});

describe('leaving', () => {
  test('signing out erases the user’s data from the phone', async () => {
    const { creator, phone } = await launchAsNewCreator();
    await waitUntilStored(phone, 'Maya Ortiz');
    await openTab('profile');

    await press(/Sign out/);

    await expectText('Continue with Google');
    expect(phone.keychain.token).toBeNull();
    expect([...phone.disk].join()).not.toContain(creator.userId);
  });

  test('signing out with unsent edits asks first', async () => {
    const { phone } = await launchAsNewCreator();
    const spark = within(await screen.findByTestId('spark-Dewleaf Skin'));
    await setHasNetwork(phone, false);
    await press('Save brand', 'button', spark);
    await openTab('profile');

    await press(/Sign out/);

    await expectText(/1 change hasn’t synced yet/);
  });

  test('deleting the account, after the billing warning, invalidates its token', async () => {
    const { creator } = await launchAsNewCreator();
    await openTab('profile');
    await press(/Delete account/);
    await expectText(/keeps billing until you cancel/);

    await press('Delete for good');

    await expectText('Continue with Google');
    await expect(creator.request('GET', '/profile')).rejects.toThrow('401');
  });
});
