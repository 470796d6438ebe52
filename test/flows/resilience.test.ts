import { setTimeout as delay } from 'node:timers/promises';

import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

import * as BrandTileModule from '@/components/brands/BrandTile';
import * as EntryCardModule from '@/components/pipeline/EntryCard';
import * as SyncStatusModule from '@/components/pipeline/SyncStatus';
import * as ButtonModule from '@/components/ui/Button';
import * as HeadersModule from '@/components/ui/Headers';
import {
  expectNoText,
  expectServerEntries,
  expectText,
  generateFromSpark,
  launchAsNewCreator,
  navigateTo,
  openEntry,
  openTab,
  press,
  restartApp,
  setHasNetwork,
  typeText,
  waitUntilStored,
} from '@/test/support/app';
import { getDaysAgo } from '@/test/support/creator';

describe('offline', () => {
  test('every tab is readable after an offline restart', async () => {
    const { phone } = await launchAsNewCreator({
      async arrange(creator) {
        await creator.updateEntry('Circuit Nine');
        await creator.generatePitch('Pico Audio');
      },
    });
    const textsByTab = [
      ['sparks', 'Dewleaf Skin'],
      ['brands', 'Atlas Knit'],
      ['pitch', 'Pico Audio'],
      ['pipeline', 'Circuit Nine'],
      ['profile', 'Maya Ortiz'],
    ] as const;
    for (const [tab, text] of textsByTab)
      await openTab(tab).then(() => waitUntilStored(phone, text));
    await setHasNetwork(phone, false);

    await restartApp(phone);

    for (const [tab, text] of textsByTab)
      await openTab(tab).then(() => expectText(new RegExp(text)));
  });

  test('cached content shows at launch before the server answers', async () => {
    const { phone } = await launchAsNewCreator();
    await waitUntilStored(phone, 'whyNow');
    phone.network.setInterceptor(() => new Promise(() => {}));

    await restartApp(phone);

    expect(screen.getByText('Dewleaf Skin')).toBeOnTheScreen();
  });

  test('a category chip narrows the cached brands', async () => {
    const { phone } = await launchAsNewCreator();
    await openTab('brands');
    await expectText('Alder Run');
    await setHasNetwork(phone, false);

    await press('Food', 'radio');

    await expectNoText('Alder Run');
    await expectText('Bramble Pantry');
  });

  test('a listed brand that was never opened can be saved', async () => {
    const { creator, phone } = await launchAsNewCreator();
    await waitUntilStored(phone, 'Alder Run');
    await setHasNetwork(phone, false);
    await openTab('brands');
    await press(/Alder Run/);

    await press('Save to pipeline');
    await setHasNetwork(phone, true);

    await expectServerEntries(creator, [{ brand: { name: 'Alder Run' } }]);
  });

  test('Generate is disabled when the phone has a network but the server is unreachable', async () => {
    const { phone } = await launchAsNewCreator();
    await expectText('Why now');
    phone.network.setInterceptor(async () => null);

    await press('Pitch Dewleaf Skin');

    await expectText('Needs a connection');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  test('an entry saved offline is marked as not yet synced', async () => {
    const { phone } = await launchAsNewCreator();
    const spark = within(await screen.findByTestId('spark-Dewleaf Skin'));
    await setHasNetwork(phone, false);

    await press('Save brand', 'button', spark);
    await openTab('pipeline');

    await expectText('Saved on this phone, syncs when you’re online');
  });
});

describe('faults', () => {
  test('a refused note is shown for copying', async () => {
    const { creator, phone } = await launchAsNewCreator({
      arrange: (creator) => creator.updateEntry('Circuit Nine'),
    });
    await openEntry(creator, 'Circuit Nine');
    await screen.findByLabelText('Notes');
    await setHasNetwork(phone, false);
    await typeText('Notes', 'Written on the plane');
    await waitUntilStored(phone, 'Written on the plane');
    const { id } = await creator.findBrand('Circuit Nine');
    await creator.request('DELETE', `/pipeline/${id}?updatedAt=${getDaysAgo(-1)}`);

    await setHasNetwork(phone, true);

    expect(await screen.findByLabelText('A change wasn’t saved')).toHaveTextContent(
      /deleted from your pipeline on another phone.*Written on the plane/,
    );
  });

  test('a failed storage write is reported', async () => {
    const { phone } = await launchAsNewCreator();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

    await press('Pitch Dewleaf Skin');

    await expectText(/Couldn’t save to this phone/);
  });

  test('a render error shows a screen with a way back', async () => {
    const { creator } = await launchAsNewCreator({
      arrange: (creator) => creator.updateEntry('Circuit Nine'),
    });
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderSyncStatus = jest.spyOn(SyncStatusModule, 'SyncStatus').mockImplementation(() => {
      throw new Error('Render failed.');
    });
    await openEntry(creator, 'Circuit Nine');

    await press('Back to start');

    await expectText('Why now');
    renderSyncStatus.mockRestore();
    logError.mockRestore();
  });

  test('an unknown link shows a screen with a way back', async () => {
    await launchAsNewCreator();
    await navigateTo('/no-such-screen');

    await press('Back to start');

    await expectText('Why now');
  });
});

describe('rendering', () => {
  // Every row has a tile, and every screen a header or a button.
  const renderEntryCard = jest.spyOn(EntryCardModule, 'EntryCard');
  const renderSpies = [
    jest.spyOn(BrandTileModule, 'BrandTile'),
    jest.spyOn(ButtonModule, 'Button'),
    jest.spyOn(HeadersModule, 'TitleHeader'),
    jest.spyOn(HeadersModule, 'NavigationHeader'),
  ];

  const countRenders = () => renderSpies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);

  /** A list draws its rows in stages, and responses arrive after the first content. */
  async function waitUntilIdle() {
    let previousCount;
    do {
      previousCount = countRenders();
      await act(() => delay(200));
    } while (countRenders() !== previousCount);
  }

  /** Returns how often those components render during one keystroke. */
  async function countKeystrokeRenders(label: string) {
    await waitUntilIdle();
    const previousCount = countRenders();
    expect(previousCount).toBeGreaterThan(0);
    fireEvent.changeText(screen.getByLabelText(label), 'x');
    return countRenders() - previousCount;
  }

  test('a keystroke in the brand search renders no row', async () => {
    await launchAsNewCreator();
    await openTab('brands');
    await expectText('Alder Run');

    expect(await countKeystrokeRenders('Search brands')).toBe(0);
  });

  test('a keystroke in the notes renders nothing else', async () => {
    const { creator } = await launchAsNewCreator({
      arrange: (creator) => creator.updateEntry('Circuit Nine'),
    });
    await openEntry(creator, 'Circuit Nine');
    await expectText('No pitches yet');

    expect(await countKeystrokeRenders('Notes')).toBe(0);
  });

  test('a keystroke in the angle renders nothing else', async () => {
    await launchAsNewCreator();
    await press('Pitch Dewleaf Skin');

    expect(await countKeystrokeRenders('Angle (optional)')).toBe(0);
  });

  test('a keystroke in the email renders nothing else', async () => {
    await launchAsNewCreator();
    await generateFromSpark();
    await expectText('2 of 3 free left');

    expect(await countKeystrokeRenders('Message')).toBe(0);
  });

  test('moving one of 5,000 entries renders no other visible entry again', async () => {
    await launchAsNewCreator({
      arrange: (creator) => creator.request('POST', '/dev/pipeline', { entryCount: 5000 }),
    });
    await openTab('pipeline');
    await press(/^Saved/, 'radio');
    const [menuButton] = await screen.findAllByLabelText(/^Options for/);
    await fireEventAsync.press(menuButton);
    await waitUntilIdle();
    const listRenderedIds = () => renderEntryCard.mock.calls.map(([{ entry }]) => entry.brand.id);
    const visibleIds = new Set(listRenderedIds());
    renderEntryCard.mockClear();

    await press(/Move to Pitched/);

    await screen.findByRole('radio', { name: /^Saved, 1\D?249$/ });
    expect(listRenderedIds().filter((id) => visibleIds.has(id))).toEqual([]);
  });
});
