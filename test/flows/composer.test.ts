import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import type { PitchPage } from '@/src/api/types';
import {
  changeAppState,
  countRequests,
  expectServerEntries,
  expectText,
  generateFromSpark,
  interceptRequests,
  launchApp,
  launchAsNewCreator,
  openTab,
  press,
  restartApp,
  typeText,
  waitUntilStored,
} from '@/test/support/app';
import { createErrorResponse } from '@/test/support/network';
import { createPhone } from '@/test/support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('a new creator goes from sign-in to an edited pitch in their mail app', async () => {
  await launchApp(await createPhone());

  await press('Continue with Google');
  await typeText('Your name', 'Noor Haddad');
  await press('Food', 'checkbox');
  await press('Continue');
  await press('TikTok', 'checkbox');
  await typeText('TikTok followers', '8.2k');
  await press('Continue');
  await press('Show my Sparks');
  await openTab('pitch');
  await press('Choose a brand');
  await press(/Bramble Pantry/);
  await press('Generate');
  await typeText('Subject', 'Dinner & a plan');
  await typeText('To', 'hello@bramble.example');
  await press('Open in mail app');

  const url = new URL(jest.mocked(Linking.openURL).mock.calls[0][0]);
  expect(decodeURIComponent(url.pathname)).toBe('hello@bramble.example');
  expect(url.searchParams.get('subject')).toBe('Dinner & a plan');
  expect(url.searchParams.get('body')).toMatch(/Bramble Pantry[^]*8,200[^]*Noor Haddad/);
  expect(screen.getByText('2 of 3 free left')).toBeOnTheScreen();
});

describe('form', () => {
  test('a spark sets the brand, the event and the angle', async () => {
    const { phone } = await launchAsNewCreator();

    await generateFromSpark();

    const exchange = phone.network.exchanges.find(
      ({ request }) => request.path === '/pitches/generate',
    )!;
    expect(JSON.parse(exchange.request.body)).toMatchObject({
      sparkId: expect.any(String),
      angle: 'A barrier serum for winter skin',
    });
  });

  test('the angle and tone survive a restart', async () => {
    const { phone } = await launchAsNewCreator();
    await press('Pitch Dewleaf Skin');
    await typeText('Angle (optional)', 'A winter diary');
    await press('Bold', 'radio');

    await restartApp(phone);
    await openTab('pitch');

    expect(await screen.findByLabelText('Angle (optional)')).toHaveDisplayValue('A winter diary');
    expect(screen.getByRole('radio', { name: 'Bold' })).toBeChecked();
  });

  test('a creator without a niche is asked to add one', async () => {
    await launchAsNewCreator({ profile: { niches: [], nicheText: '' } });
    await press('Pitch Dewleaf Skin');

    await press('Generate');

    await expectText('Add your niche in Profile');
  });

  test('a timeout says that the generation did not count', async () => {
    const { phone } = await launchAsNewCreator();
    interceptRequests(phone, /generate/, async () => createErrorResponse(504, 'ai_timeout'));
    await press('Pitch Dewleaf Skin');

    await press('Generate');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Taking too long—try againThat one didn’t count.',
    );
  });

  test('a double tap on Generate sends one request', async () => {
    const { phone } = await launchAsNewCreator();
    await press('Pitch Dewleaf Skin');
    const button = await screen.findByRole('button', { name: 'Generate' });

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

    await screen.findByLabelText('Subject');
    expect(countRequests(phone, /generate/)).toBe(1);
  });

  test('a pitch whose response was lost is found after a restart', async () => {
    const { phone } = await launchAsNewCreator();
    interceptRequests(phone, /generate/, (_request, forward) => forward().then(() => null));
    await press('Pitch Dewleaf Skin');
    await press('Generate');
    await expectText('Needs a connection');

    await restartApp(phone);
    await openTab('pitch');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/Dewleaf Skin/);
  });
});

describe('editor', () => {
  test('Copy takes the subject and body as just typed', async () => {
    await launchAsNewCreator();
    await generateFromSpark();
    await typeText('Subject', 'Hello');
    await typeText('Message', 'A new body');

    await press('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Hello\n\nA new body');
  });

  test('an edit is saved to the server without a tap', async () => {
    const { creator } = await launchAsNewCreator();
    await generateFromSpark();

    await typeText('Subject', 'Edited subject');

    await waitFor(async () =>
      expect((await creator.request<PitchPage>('GET', '/pitches')).items[0].subject).toBe(
        'Edited subject',
      ),
    );
  });

  test('the edited earlier version stays reachable after Regenerate', async () => {
    await launchAsNewCreator();
    await generateFromSpark();
    await typeText('Subject', 'First version');
    await press('Regenerate');

    await press(/First version/);

    expect(await screen.findByDisplayValue('First version')).toBeOnTheScreen();
  });

  test('a placeholder is pointed out and does not block sending', async () => {
    await launchAsNewCreator();
    await generateFromSpark();
    await typeText('Message', 'Thanks, [Your Name]');
    await expectText('Fill in [Your Name]');

    await press('Open in mail app');

    expect(Linking.openURL).toHaveBeenCalledTimes(1);
  });

  test('Copy is offered when no mail app opens', async () => {
    await launchAsNewCreator();
    await generateFromSpark();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler.'));

    await press('Open in mail app');

    expect(await screen.findByRole('button', { name: 'Copy email' })).toBeOnTheScreen();
  });

  test('returning from the mail app offers Mark as pitched', async () => {
    const { creator } = await launchAsNewCreator();
    await generateFromSpark();
    await press('Open in mail app');

    await changeAppState('active');
    await press(
      'Mark as pitched',
      'button',
      within(await screen.findByLabelText('Did you send it?')),
    );

    await expectServerEntries(creator, [{ stage: 'pitched' }]);
  });

  test('Mark as pitched asks before moving a Won entry back', async () => {
    await launchAsNewCreator({
      arrange: (creator) => creator.updateEntry('Dewleaf Skin', { stage: 'won' }),
    });
    await generateFromSpark();

    await press('Mark as pitched');

    await expectText('Move back to Pitched?');
  });

  test('the contact that a Pro user chose is kept after a restart', async () => {
    const { phone } = await launchAsNewCreator({ isPro: true });
    await generateFromSpark('Glowhaus Labs');
    const firstAddress = (await screen.findByDisplayValue(/@glowhaus/)).props.value;

    await press('Choose a contact');
    await fireEventAsync.press(screen.getAllByRole('button', { name: /@glowhaus/ }).at(-1)!);

    await restartApp(phone);
    await openTab('pitch');

    expect(await screen.findByDisplayValue(/@glowhaus/)).not.toHaveDisplayValue(firstAddress);
  });

  test('an address pasted over a contact is kept after a restart', async () => {
    const { phone } = await launchAsNewCreator({ isPro: true });
    await generateFromSpark();
    await screen.findByDisplayValue(/@dewleaf/);
    await typeText('To', 'press@agency.example');

    await restartApp(phone);
    await openTab('pitch');

    expect(await screen.findByLabelText('To')).toHaveDisplayValue('press@agency.example');
  });

  test('a contact does not reach the disk, even after it is edited', async () => {
    const { phone } = await launchAsNewCreator({ isPro: true });
    await generateFromSpark();
    const address = (await screen.findByDisplayValue(/@dewleaf/)).props.value;

    await typeText('To', `${address}x`);

    await waitUntilStored(phone, 'Hi Dewleaf');
    expect([...phone.disk.values()].join()).not.toContain('@dewleaf');
  });
});
