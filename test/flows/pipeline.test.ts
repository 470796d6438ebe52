import { screen, waitFor } from '@testing-library/react-native';

import type { PipelineEntryUpdate } from '@/src/api/types';
import {
  countRequests,
  expectNoText,
  expectServerEntries,
  expectText,
  launchApp,
  launchAsNewCreator,
  openEntry,
  openTab,
  press,
  restartApp,
  setHasNetwork,
  typeText,
} from '@/test/support/app';
import { getDaysAgo } from '@/test/support/creator';
import { createPhone } from '@/test/support/phone';
import { createAccount } from '@/test/support/server';

async function launchWithEntry(update: Partial<PipelineEntryUpdate> = {}) {
  return launchAsNewCreator({ arrange: (creator) => creator.updateEntry('Circuit Nine', update) });
}

describe('list', () => {
  test('Undo restores the stage and sends nothing', async () => {
    const { phone } = await launchWithEntry();
    await openTab('pipeline');
    await press('Options for Circuit Nine');
    await press(/Move to Pitched/);

    await press('Undo');

    await screen.findByRole('radio', { name: 'Saved, 1' });
    expect(countRequests(phone, /^PUT/)).toBe(0);
  });

  test('the list opens on the first column that has an entry', async () => {
    await launchWithEntry({ stage: 'responded' });

    await openTab('pipeline');

    expect(await screen.findByRole('radio', { name: 'Responded, 1' })).toBeChecked();
  });

  test('deletion asks first, then removes the entry', async () => {
    const { creator } = await launchWithEntry();
    await openTab('pipeline');
    await press('Options for Circuit Nine');
    await press(/Delete from pipeline/);

    await press(/^Delete$/);

    await expectServerEntries(creator, []);
  });

  test('search finds an entry by its note', async () => {
    await launchAsNewCreator({
      async arrange(creator) {
        await creator.updateEntry('Circuit Nine', { note: 'Desk reel' });
        await creator.updateEntry('Pico Audio');
      },
    });
    await openTab('pipeline');

    await typeText('Search brands and notes', 'desk');

    await expectNoText('Pico Audio');
    await expectText('Circuit Nine');
  });

  test('the header keeps currencies apart', async () => {
    await launchAsNewCreator({
      async arrange(creator) {
        await creator.updateEntry('Circuit Nine', {
          stage: 'won',
          dealValue: '650',
          currency: 'USD',
        });
        await creator.updateEntry('Pico Audio', {
          stage: 'won',
          dealValue: '200',
          currency: 'EUR',
        });
      },
    });

    await openTab('pipeline');

    await expectText(/€.*200.* \+ .*\$.*650.* won/);
  });

  test('an entry archived offline leaves the counts and can be restored', async () => {
    const { phone } = await launchWithEntry();
    await openTab('pipeline');
    await press('Options for Circuit Nine');
    await setHasNetwork(phone, false);
    await press(/Archive as Declined/);
    await screen.findByRole('radio', { name: 'Saved, 0' });

    await press(/^Archived$/);
    await press(/^Restore$/);
    await press('Back');

    expect(await screen.findByRole('radio', { name: 'Saved, 1' })).toBeOnTheScreen();
  });

  test('the export is a CSV in which a note is not a formula', async () => {
    const { phone } = await launchWithEntry({ note: '=SUM(A1)' });
    await openTab('profile');

    await press(/Export pipeline/);

    await waitFor(() =>
      expect(phone.services.sharing.shareCsv).toHaveBeenCalledWith(
        'pitchfinch-pipeline.csv',
        expect.stringMatching(/Circuit Nine.*Tech.*Saved.*'=SUM\(A1\)/),
      ),
    );
  });
});

describe('entry', () => {
  test('a note typed just before leaving the screen is saved', async () => {
    const { creator } = await launchWithEntry();
    await openEntry(creator, 'Circuit Nine');
    await typeText('Notes', 'Call on Friday');

    await press('Back');

    await expectServerEntries(creator, [{ note: 'Call on Friday' }]);
  });

  test('the deal value field appears only at Won', async () => {
    const { creator } = await launchWithEntry({ stage: 'responded' });
    await openEntry(creator, 'Circuit Nine');
    await screen.findByLabelText('Notes');
    expect(screen.queryByLabelText('Deal value')).toBeNull();

    await press('Won', 'radio');

    expect(screen.getByLabelText('Deal value')).toBeOnTheScreen();
  });

  test('a deal value is read as people type it', async () => {
    const { creator } = await launchWithEntry({ stage: 'won', currency: 'EUR', dealValue: '1' });
    await openEntry(creator, 'Circuit Nine');

    await typeText('Deal value', '1.200,50');

    await expectServerEntries(creator, [{ dealValue: '1200.50', currency: 'EUR' }]);
  });

  test('a linked pitch opens in the editor', async () => {
    const creator = await createAccount();
    await creator.updateEntry('Circuit Nine');
    const pitch = await creator.generatePitch('Circuit Nine');
    await launchApp(await createPhone(creator));
    await openEntry(creator, 'Circuit Nine');

    await press(/Friendly/);

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(pitch.subject);
  });
});

describe('follow-ups', () => {
  const DUE_ENTRY = { stage: 'pitched', updatedAt: getDaysAgo(5) } as const;

  test('the tab counts the entries that are due', async () => {
    await launchWithEntry(DUE_ENTRY);

    expect(await screen.findByLabelText('Pipeline, 1 follow-up due')).toBeOnTheScreen();
  });

  test('a follow-up is written from the sent pitch and marked as sent', async () => {
    const creator = await createAccount();
    const pitch = await creator.generatePitch('Circuit Nine');
    await creator.generatePitch('Circuit Nine');
    await creator.updateEntry('Circuit Nine', { ...DUE_ENTRY, sentPitchId: pitch.id });
    const phone = await createPhone(creator);
    await launchApp(phone);
    await openEntry(creator, 'Circuit Nine');

    await press('Write follow-up');
    await press('Generate');
    await press('Mark as sent');
    await expectText('Follow-up marked as sent');
    await restartApp(phone);

    await expectServerEntries(creator, [{ followUpCount: 1 }]);
    expect(await creator.request('GET', '/pitches')).toMatchObject({
      items: [{ followUpToPitchId: pitch.id }, {}, {}],
    });
  });

  test('an entry with no pitch offers only to mark one as sent', async () => {
    const { creator } = await launchWithEntry(DUE_ENTRY);

    await openEntry(creator, 'Circuit Nine');

    await expectText('I followed up');
    expect(screen.queryByText('Write follow-up')).toBeNull();
  });

  test('archiving is suggested after two follow-ups', async () => {
    const { creator } = await launchAsNewCreator({
      async arrange(creator) {
        await creator.updateEntry('Circuit Nine', DUE_ENTRY);
        await creator.updateEntry('Circuit Nine', { followUpCount: 2 });
      },
    });

    await openEntry(creator, 'Circuit Nine');

    expect(await screen.findByRole('button', { name: 'Archive as No reply' })).toBeOnTheScreen();
  });
});

describe('win graphic', () => {
  async function openWinGraphic() {
    const { creator, phone } = await launchWithEntry({
      stage: 'won',
      dealValue: '650',
      currency: 'USD',
    });
    await openEntry(creator, 'Circuit Nine');
    await press('Share your win');
    return phone;
  }

  test('it shows the caption and never the deal value', async () => {
    await openWinGraphic();

    await typeText('Caption (optional)', 'Three videos');

    expect(screen.getByRole('img')).toHaveTextContent(/Three videos/);
    expect(screen.getByRole('img')).not.toHaveTextContent(/650/);
  });

  test('Share still works after photo permission is denied', async () => {
    const { services } = await openWinGraphic();
    services.photos.saveImage.mockResolvedValue('denied');
    await press(/^Save$/);
    await expectText(/can’t add to your photos/);

    await press(/^Share$/);

    await waitFor(() => expect(services.sharing.sharePng).toHaveBeenCalled());
  });
});
