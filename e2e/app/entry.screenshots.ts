import { randomUUID } from 'node:crypto';

import { getButton, getField, getRadio, openBrandScreen, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { addDueEntry, addWonEntry } from '../support/sample-data';
import { captureQueryStates, captureState } from '../support/states';

test('won entry', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await addWonEntry(creator, 'Dewleaf Skin');
  await openBrandScreen(page, creator, 'entry', 'Dewleaf Skin');
  await captureState(page, 'entry/won', /Friendly.*Sent/);

  await getButton(page, 'Currency, USD').click();
  await captureState(page, 'entry/currency-sheet', 'EUR');

  await getButton(page, /EUR/).click();
  await getField(page, 'Deal value').fill('a lot');
  await captureState(page, 'entry/invalid-deal-value', 'Enter an amount');
});

test('pitched entry', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await addDueEntry(creator, 'Bramble Pantry');
  await openBrandScreen(page, creator, 'entry', 'Bramble Pantry');
  await captureState(page, 'entry/follow-up-due', /Friendly.*Sent/);

  await getButton(page, 'Options for Bramble Pantry').click();
  await captureState(page, 'entry/menu', 'Delete from pipeline');

  await getButton(page, /Archive as Declined/).click();
  await captureState(page, 'entry/archived', 'Restore');
});

test('saved entry', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.updateEntry('Alder Run');
  await openBrandScreen(page, creator, 'entry', 'Alder Run');
  await captureState(page, 'entry/saved', 'No pitches yet');

  await page.context().setOffline(true);
  await getRadio(page, 'Pitched').click();
  await captureState(page, 'entry/unsynced', 'Saved on this phone');
});

test('missing entry', async ({ page }) => {
  await openBrandScreen(page, await signInNewCreator(page), 'entry', 'Alder Run');
  await captureState(page, 'entry/missing', 'Not in your pipeline');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  const paths = { screenPath: `/entry/${randomUUID()}`, apiPath: '/pipeline' };
  await captureQueryStates(page, 'entry/', paths);
});
