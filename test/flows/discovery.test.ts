import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { unavailableBilling } from '@/src/services/device/billing';
import {
  countRequests,
  expectNoText,
  expectServerEntries,
  expectText,
  interceptRequests,
  launchAsNewCreator,
  navigateTo,
  openBrand,
  openTab,
  press,
  pullToRefresh,
  setHasNetwork,
  typeText,
} from '@/test/support/app';
import { createErrorResponse } from '@/test/support/network';
import { createAccount } from '@/test/support/server';

describe('Sparks', () => {
  test('a locked spark opens the Paywall', async () => {
    await launchAsNewCreator();

    await press(/A new fitness brand/);

    await expectText('Reach the person who can say yes');
  });

  test('an earlier week opens on its own page', async () => {
    const { phone } = await launchAsNewCreator();

    await fireEventAsync.press((await screen.findAllByRole('button', { name: /^Week of/ }))[0]);

    await expectText('Why now');
    expect(countRequests(phone, /sparks\?weekStart=/)).toBe(1);
  });

  test('Retry loads the week after a server error', async () => {
    const { phone } = await launchAsNewCreator({
      arrange: (_creator, phone) =>
        interceptRequests(phone, /sparks/, async () => createErrorResponse(500, 'internal_error')),
    });
    await expectText('Couldn’t load this');
    phone.network.setInterceptor(null);

    await press('Retry');

    await expectText('Why now');
  });
});

describe('Brands', () => {
  test('search ignores case and accents', async () => {
    await launchAsNewCreator();
    await openTab('brands');

    await typeText('Search brands', 'CAFE SOL');

    await expectNoText('Alder Run');
    await expectText('Café Solène');
  });

  test('clearing the filters empties the search and restores the list', async () => {
    await launchAsNewCreator();
    await openTab('brands');
    await typeText('Search brands', 'no such brand');

    await press('Clear filters');

    await expectText('Alder Run');
    expect(screen.getByLabelText('Search brands')).toHaveDisplayValue('');
  });

  test('an event opens its source', async () => {
    const { creator } = await launchAsNewCreator();
    await openBrand(creator, 'Dewleaf Skin');

    await press(/A barrier serum/, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://dewleaf.example/news');
  });

  test('a brand without a contact sells no upgrade', async () => {
    const { creator } = await launchAsNewCreator();

    await openBrand(creator, 'Nettle Soda');

    await expectText('No contact listed');
    expect(screen.queryByText(/Upgrade/)).toBeNull();
  });

  test('a brand that the user may not see is shown as unavailable', async () => {
    const proCreator = await createAccount({ isPro: true });
    await launchAsNewCreator();

    await openBrand(proCreator, 'Velvet Fern');

    await expectText('This brand is no longer available');
  });

  test('a brand with an entry opens it instead of saving again', async () => {
    const { creator } = await launchAsNewCreator({
      arrange: (creator) => creator.updateEntry('Pico Audio', { stage: 'pitched' }),
    });
    await openBrand(creator, 'Pico Audio');

    await press('Pitched, open in pipeline');

    await expectText('History');
  });
});

describe('custom brands', () => {
  async function fillBrandForm() {
    await typeText('Brand name', 'Corner Bakery');
    await press('Food', 'radio');
  }

  test('a brand added from the picker can be pitched', async () => {
    await launchAsNewCreator();
    await openTab('pitch');
    await press('Choose a brand');
    await press('Add your own');
    await fillBrandForm();

    await press('Add brand');
    await press('Generate');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/Corner Bakery/);
  });

  test('the form is kept until the connection returns', async () => {
    const { phone } = await launchAsNewCreator();
    await navigateTo('/add-brand');
    await setHasNetwork(phone, false);
    await fillBrandForm();
    expect(screen.getByRole('button', { name: 'Add brand' })).toBeDisabled();

    await setHasNetwork(phone, true);
    await press('Add brand');

    await expectText('Food · Added by you');
  });

  test('a name that is in the directory leads to that brand', async () => {
    await launchAsNewCreator();
    await navigateTo('/add-brand');
    await typeText('Brand name', 'pico audio');

    await press(/Pico Audio/);

    await expectText('Recent events');
  });

  test('deletion names the entry and pitches, then removes them', async () => {
    const { creator } = await launchAsNewCreator({
      async arrange(creator) {
        await creator.request('POST', '/brands', { name: 'Corner Bakery', category: 'food' });
        await creator.updateEntry('Corner Bakery', { stage: 'pitched' });
        await creator.generatePitch('Corner Bakery');
      },
    });
    await openBrand(creator, 'Corner Bakery');
    await screen.findByRole('button', { name: 'Pitched, open in pipeline' });
    await press('Brand options');
    await press(/Delete brand/);
    await expectText(/Pitched pipeline entry.*pitch(es)? to it/);

    await press(/^Delete$/);

    await expectNoText('Corner Bakery');
    await expectServerEntries(creator, []);
  });
});

describe('Pro', () => {
  test('an upgrade unlocks the screen under the Paywall', async () => {
    const { creator } = await launchAsNewCreator();
    await openBrand(creator, 'Dewleaf Skin');
    await press('Upgrade to see the contact');

    await press('Start Pro');
    await press(/^Continue$/);

    await expectText(/@dewleaf\.example/);
  });

  test('an upgrade unlocks the locked spark', async () => {
    await launchAsNewCreator();
    await press(/A new fitness brand/);

    await press('Start Pro');
    await press(/^Continue$/);

    await expectText('Kestrel Cycle');
  });

  test('an expiry locks an open screen again', async () => {
    const { creator } = await launchAsNewCreator({ isPro: true });
    await openTab('profile');
    await openBrand(creator, 'Dewleaf Skin');
    await expectText(/@dewleaf\.example/);

    const expiresAt = new Date(Date.now() + 1_000);
    await creator.request('POST', '/dev/entitlement', { pro: true, expiresAt });
    await pullToRefresh();

    await expectText('Upgrade to see the contact');
  });

  test('a refused contact read opens the Paywall', async () => {
    const { creator } = await launchAsNewCreator({ isPro: true });
    await expectText('Kestrel Cycle');
    await creator.request('POST', '/dev/entitlement', { pro: false });

    await openBrand(creator, 'Dewleaf Skin');

    await expectText('Reach the person who can say yes');
  });

  test.each([
    ['Start Pro', 'refuse', 'Purchase cancelled. You weren’t charged.'],
    ['Start Pro', 'fail', 'The purchase didn’t go through. Try again.'],
    ['Restore purchases', 'refuse', 'This store account has no Pro purchase to restore.'],
    ['Restore purchases', 'grant', 'You’re Pro. It’s all unlocked.'],
  ] as const)(
    '%s, when the store answers "%s", shows "%s"',
    async (button, response, expectedText) => {
      const { phone } = await launchAsNewCreator();
      phone.chooseBillingResponse.mockResolvedValue(response);
      await navigateTo('/paywall');

      await press(button);

      await expectText(expectedText);
    },
  );

  test('a purchase that the server has not confirmed unlocks nothing', async () => {
    const { phone } = await launchAsNewCreator();
    jest.spyOn(phone.services.billing, 'purchase').mockResolvedValue('purchased');
    await navigateTo('/paywall');

    await press('Start Pro');

    await expectText(/still confirming it/);
  });

  test('the production billing shows that Pro is not on sale', async () => {
    await launchAsNewCreator({
      arrange: (_creator, phone) => Object.assign(phone.services, { billing: unavailableBilling }),
    });

    await navigateTo('/paywall');

    await expectText('Pro isn’t on sale yet');
  });
});
