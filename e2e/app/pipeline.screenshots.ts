import type { Page } from '@playwright/test';

import { type Creator, getDaysAgo } from '../../test/support/creator';
import {
  getButton,
  getEntryCard,
  getField,
  selectEntryOption,
  selectStage,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';
import { startSwipe } from '../support/gestures';
import { addSamplePipeline } from '../support/sample-data';
import { captureBothThemes } from '../support/screenshots';
import { captureQueryStates, captureState } from '../support/states';

const EMPTY_TITLES = {
  Saved: 'No saved brands',
  Pitched: 'No pitches out',
  Responded: 'No replies yet',
  Won: 'Your wins go here',
};

async function openSamplePipeline(page: Page): Promise<Creator> {
  const creator = await signInNewCreator(page);
  await addSamplePipeline(creator);
  await page.goto('/pipeline');
  await selectStage(page, 'Pitched');
  await getEntryCard(page, 'Circuit Nine').waitFor();
  return creator;
}

test('empty stages', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/pipeline');
  for (const [stage, title] of Object.entries(EMPTY_TITLES)) {
    await selectStage(page, stage);
    await captureState(page, `pipeline/empty-${stage.toLowerCase()}`, title);
  }
});

test('stages, search and menu', async ({ page }) => {
  await openSamplePipeline(page);
  await captureState(page, 'pipeline/pitched', 'Follow-up due');

  await getButton(page, 'Options for Circuit Nine').click();
  await captureState(page, 'pipeline/menu', 'Delete from pipeline');

  await getButton(page, /Delete from pipeline/).click();
  await captureState(page, 'pipeline/delete-dialog', 'Delete from your pipeline?');

  await getButton(page, 'Cancel').click();
  await selectStage(page, 'Won');
  await captureState(page, 'pipeline/won', 'Dewleaf Skin');

  await page.getByLabel('Search brands and notes').fill('reel');
  await captureState(page, 'pipeline/no-match', 'No match in Won');
});

test('moving entries', async ({ page }) => {
  await openSamplePipeline(page);
  const finishSwipe = await startSwipe(getEntryCard(page, 'Circuit Nine'), 140);
  await captureBothThemes(page, 'pipeline/mid-swipe');

  await finishSwipe();
  await captureState(page, 'pipeline/undo-snackbar', 'Circuit Nine moved to Responded');

  await selectEntryOption(page, 'Fenwick Denim', 'Move to Won');
  await captureState(page, 'pipeline/win-dialog', 'Deal won!');
});

test('offline and refused edits', async ({ page }) => {
  const creator = await openSamplePipeline(page);
  await page.context().setOffline(true);
  await getEntryCard(page, 'Circuit Nine').click();
  await getField(page, 'Notes').fill('They asked for a second reel in March.');
  await getButton(page, 'Back').click();
  await captureState(page, 'pipeline/unsynced', 'Saved on this phone');

  const { id } = await creator.findBrand('Circuit Nine');
  await creator.request('DELETE', `/pipeline/${id}?updatedAt=${new Date().toISOString()}`);
  await page.context().setOffline(false);
  await captureState(page, 'pipeline/refused-edit-dialog', 'A change wasn’t saved');
});

test('follow-ups and the archive', async ({ page }) => {
  const creator = await signInNewCreator(page);
  for (const brandName of ['Pico Audio', 'Alder Run']) {
    await creator.updateEntry(brandName, { stage: 'pitched', updatedAt: getDaysAgo(20) });
  }
  await creator.updateEntry('Alder Run', { followUpCount: 2, updatedAt: getDaysAgo(8) });
  await page.goto('/pipeline');
  await selectStage(page, 'Pitched');
  await captureState(page, 'pipeline/follow-up-exhausted', 'No reply after 2 follow-ups?');

  await getButton(page, 'Archived').click();
  await captureState(page, 'pipeline/archived-empty', 'Nothing archived');

  await getButton(page, 'Back').click();
  await getButton(page, 'I followed up').click();
  await captureState(page, 'pipeline/follow-up-snackbar', 'Follow-up marked as sent');

  await getButton(page, 'Archive as No reply').click();
  await selectEntryOption(page, 'Pico Audio', 'Archive as Declined');
  await getButton(page, 'Archived').click();
  await captureState(page, 'pipeline/archived', 'Restore');

  await getButton(page, 'Restore').first().click();
  await captureState(page, 'pipeline/restored-snackbar', 'Restored to Pitched');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  await captureQueryStates(page, 'pipeline/', { screenPath: '/pipeline', apiPath: '/pipeline' });
});
