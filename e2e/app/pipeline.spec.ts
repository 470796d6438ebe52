import { expect, type Page } from '@playwright/test';

import type { Creator } from '../../test/support/creator';
import {
  getButton,
  getEntryCard,
  getField,
  getRadio,
  getText,
  selectEntryOption,
  selectStage,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';
import { scrollUntilVisible, startSwipe } from '../support/gestures';
import { disconnectApi, reconnectApi } from '../support/network';

const SWIPE_DISTANCE = 160;
const MAX_RENDERED_ROW_COUNT = 40;

/** Returns the stages in the server's history of the creator's only entry. */
async function listStoredStages(creator: Creator) {
  const [entry] = await creator.listEntries();
  return entry?.stageChanges.map((change) => change.to);
}

async function openPipelineWithEntry(page: Page): Promise<Creator> {
  const creator = await signInNewCreator(page);
  await creator.updateEntry('Alder Run');
  await page.goto('/pipeline');
  await getEntryCard(page, 'Alder Run').waitFor();
  return creator;
}

async function swipeEntryForward(page: Page) {
  const finishSwipe = await startSwipe(getEntryCard(page, 'Alder Run'), SWIPE_DISTANCE);
  await finishSwipe();
}

test('a right swipe moves an entry to the next stage', async ({ page }) => {
  const creator = await openPipelineWithEntry(page);

  await swipeEntryForward(page);

  await expect(getRadio(page, 'Pitched, 1')).toBeVisible();
  await expect
    .poll(() => listStoredStages(creator), { intervals: [200], timeout: 15_000 })
    .toEqual(['saved', 'pitched']);
});

test('Undo after a swipe leaves no history on the server', async ({ page }) => {
  const creator = await openPipelineWithEntry(page);
  await swipeEntryForward(page);

  await getButton(page, 'Undo').click();

  // Edits to one entry are sent in order, so this note arrives after any edit from the swipe.
  await getEntryCard(page, 'Alder Run').click();
  await getField(page, 'Notes').fill('Not yet');
  await expect.poll(() => creator.listEntries()).toMatchObject([{ note: 'Not yet' }]);
  expect(await listStoredStages(creator)).toEqual(['saved']);
});

test('a pipeline of 5,000 entries scrolls to its end with few rendered rows', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.request('POST', '/dev/pipeline', { entryCount: 5_000 });
  await page.goto('/pipeline');
  await getRadio(page, 'Saved, 1,250').waitFor();

  await scrollUntilVisible(getEntryCard(page, 'Sample Brand 04997'), 40_000);

  expect(await page.getByTestId(/^entry-/).count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

test.describe(() => {
  test.use({ expectedError: /ERR_INTERNET_DISCONNECTED/ });

  test('an offline edit survives a reload and syncs on reconnection', async ({ page }) => {
    const creator = await openPipelineWithEntry(page);
    await disconnectApi(page);
    await selectEntryOption(page, 'Alder Run', 'Move to Responded');
    await getText(page, 'Alder Run moved to Responded').waitFor();
    // The query cache is written after a delay.
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => /cache.*pipeline/.test(key)),
    );

    await page.reload();
    await selectStage(page, 'Responded');
    await expect(getEntryCard(page, 'Alder Run')).toContainText('Saved on this phone');
    expect(await listStoredStages(creator)).toEqual(['saved']);
    await reconnectApi(page);

    await expect.poll(() => listStoredStages(creator)).toEqual(['saved', 'responded']);
    await expect(getEntryCard(page, 'Alder Run')).not.toContainText(/sync/i);
  });
});
