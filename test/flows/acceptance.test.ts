import { screen, waitFor, within } from '@testing-library/react-native';

import {
  expectNoText,
  expectServerEntries,
  expectText,
  generateFromSpark,
  launchApp,
  launchAsNewCreator,
  openBrand,
  openTab,
  press,
  pullToRefresh,
  setHasNetwork,
  typeText,
} from '@/test/support/app';
import { findBackgroundColor, getLuminance, measureTextContrast } from '@/test/support/contrast';
import { createCreator } from '@/test/support/creator';
import { startDevServer } from '@/test/support/dev-server';
import { createPhone } from '@/test/support/phone';
import { setAiMode } from '@/test/support/server';

afterEach(() => setAiMode('ok'));

test('a new user lands on Sparks with an empty pipeline after onboarding', async () => {
  await launchApp(await createPhone());

  await press('Continue with Google');
  await typeText('Your name', 'Noor Haddad');
  await press('Continue');
  await press('Continue');
  await press('Show my Sparks');

  expect(await screen.findByRole('heading', { name: 'Sparks' })).toBeOnTheScreen();
  await openTab('pipeline');
  expect(
    await screen.findAllByRole('radio', { name: /^(Saved|Pitched|Responded|Won), 0$/ }),
  ).toHaveLength(4);
});

test('the Fitness chip lists only fitness brands', async () => {
  await launchAsNewCreator();
  await openTab('brands');
  await expectText(/^Fashion · Open/);

  await press('Fitness', 'radio');

  await expectNoText(/^(?!Fitness)\w+ · Open to creators/);
  await expectText(/^Fitness · Open/);
});

test('a free user gets three pitches, and the fourth tap opens the Paywall', async () => {
  await launchAsNewCreator();
  await press('Pitch Dewleaf Skin');

  for (const [index, button] of ['Generate', 'Regenerate', 'Regenerate'].entries()) {
    await press(button);
    await expectText(`${2 - index} of 3 free left`);
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/\w/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/Dewleaf Skin/);
  }
  await press('Regenerate');

  await expectText('Reach the person who can say yes');
});

test('a failed generation shows an error and leaves the count unchanged', async () => {
  const { creator } = await launchAsNewCreator();
  await setAiMode('error');
  await press('Pitch Dewleaf Skin');

  await press('Generate');

  await expectText('Couldn’t write your email—try again');
  await expectText('3 of 3 free left');
  expect(await creator.request('GET', '/entitlement')).toMatchObject({ remainingGenerations: 3 });
});

test('Mark as pitched moves a saved brand to Pitched and records the change', async () => {
  const { creator } = await launchAsNewCreator();
  await press('Save brand', 'button', within(await screen.findByTestId('spark-Dewleaf Skin')));
  await generateFromSpark();

  await press('Mark as pitched');

  const stageChanges = [
    { from: null, to: 'saved' },
    { from: 'saved', to: 'pitched' },
  ];
  await expectServerEntries(creator, [
    { stage: 'pitched', stageChanges, sentPitchId: expect.any(String) },
  ]);
});

test('a free user sees a blurred contact and receives no email address', async () => {
  const { creator, phone } = await launchAsNewCreator();

  await openBrand(creator, 'Dewleaf Skin');

  expect(
    await screen.findByTestId('blurred-contact', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(JSON.stringify(phone.network.exchanges)).not.toMatch(/\w@\w/);
});

test.each([
  { plan: 'free', isPro: false, expectedText: 'No brands match; clear filters.' },
  { plan: 'Pro', isPro: true, expectedText: 'Velvet Fern' },
])(
  'a $plan user searching for a Pro-only brand sees "$expectedText"',
  async ({ isPro, expectedText }) => {
    await launchAsNewCreator({ isPro });
    await openTab('brands');

    await typeText('Search brands', 'velvet fern');

    await expectText(expectedText);
  },
);

test('moving an entry to Won shares a 1080×1350 image with the brand name', async () => {
  const { phone } = await launchAsNewCreator({
    arrange: (creator) => creator.updateEntry('Circuit Nine', { stage: 'responded' }),
  });
  await openTab('pipeline');
  await press(/^Responded/, 'radio');
  await press('Options for Circuit Nine');
  await press('Move to Won');

  await press('Share your win');
  await press(/^Share$/);

  await waitFor(() =>
    expect(phone.services.sharing.sharePng).toHaveBeenCalledWith('file:///win.png'),
  );
  expect(phone.services.imageCapture.capturePng.mock.calls[0][1]).toEqual({
    width: 1080,
    height: 1350,
  });
  expect(screen.getByRole('img')).toHaveTextContent(/Maya Ortiz\s+× Circuit Nine/);
});

test('a move made in airplane mode reaches the server after reconnecting', async () => {
  const { creator, phone } = await launchAsNewCreator({
    arrange: (creator) => creator.updateEntry('Circuit Nine'),
  });
  await openTab('pipeline');
  await expectText('Circuit Nine');
  await setHasNetwork(phone, false);
  await press('Options for Circuit Nine');
  await press('Move to Responded');
  await screen.findByRole('radio', { name: 'Responded, 1' });

  await setHasNetwork(phone, true);

  await expectServerEntries(creator, [{ stage: 'responded' }]);
});

describe('on a server with no sparks this week', () => {
  let server: Awaited<ReturnType<typeof startDevServer>>;
  beforeAll(async () => void (server = await startDevServer()));
  afterAll(() => server.stop());

  test('the weekly job makes up to 10 sparks appear', async () => {
    const creator = await createCreator(server.url, { isPro: true });
    await creator.request('POST', '/dev/sparks/clear');
    await launchApp(await createPhone(creator));
    await expectText('This week’s ideas arrive Monday.');

    await creator.request('POST', '/dev/sparks/generate');
    await pullToRefresh();

    expect((await screen.findAllByText('Why now')).length).toBeLessThanOrEqual(10);
  });
});

test('with the dark theme, every tab has legible text on a dark background', async () => {
  await launchAsNewCreator({ arrange: (creator) => creator.updateEntry('Circuit Nine') });
  await openTab('profile');
  await press('Dark', 'radio');

  for (const [tab, loadedText] of [
    ['sparks', 'Why now'],
    ['brands', 'Alder Run'],
    ['pitch', 'From your profile'],
    ['pipeline', 'Circuit Nine'],
    ['profile', 'Free plan'],
  ] as const) {
    await openTab(tab);
    const [element] = await screen.findAllByText(loadedText);
    expect(getLuminance(findBackgroundColor(element))).toBeLessThan(0.05);
    expect(measureTextContrast().filter(({ ratio }) => ratio < 4.5)).toEqual([]);
  }
});
