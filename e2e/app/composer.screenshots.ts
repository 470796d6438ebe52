import { generateEmail, getButton, openComposer, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { addDueEntry } from '../support/sample-data';
import { captureState } from '../support/states';

const GENERATION_PATH = '/pitches/generate';

test('choosing a brand', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/pitch');
  await captureState(page, 'composer/empty', '3 of 3 free left');

  await getButton(page, 'Choose a brand').click();
  await captureState(page, 'composer/brand-picker', 'Alder Run');

  await page.getByLabel('Search brands').fill('Paws Supply');
  await captureState(page, 'composer/brand-picker-no-match', 'No brands match');
});

test('generation from a spark', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/');
  await getButton(page, 'Pitch Dewleaf Skin').click();
  await captureState(page, 'composer/form', 'From your profile');

  await failRequests(page, GENERATION_PATH, 504, 'ai_timeout');
  await getButton(page, 'Generate').click();
  await captureState(page, 'composer/timeout', 'Taking too long');

  await failRequests(page, GENERATION_PATH, 502, 'ai_failed');
  await getButton(page, 'Generate').click();
  await captureState(page, 'composer/ai-error', 'Couldn’t write your email');

  await failRequests(page, GENERATION_PATH, 429, 'rate_limited');
  await getButton(page, 'Generate').click();
  await captureState(page, 'composer/rate-limited', 'a lot of pitches');

  await stallRequests(page, GENERATION_PATH);
  await getButton(page, 'Generate').click();
  await captureState(page, 'composer/generating', 'Writing your email…');

  await page.context().setOffline(true);
  await captureState(page, 'composer/offline', 'Needs a connection');
});

test('profile without a niche', async ({ page }) => {
  const profile = { niches: [], nicheText: '', platforms: [], engagementRate: null };
  await openComposer(page, await signInNewCreator(page, { profile }), 'Dewleaf Skin');
  await getButton(page, 'Generate').click();
  await captureState(page, 'composer/niche-missing', 'Add your niche in Profile');
});

test('follow-up', async ({ page }) => {
  await addDueEntry(await signInNewCreator(page), 'Bramble Pantry');
  await page.goto('/');
  await page.getByLabel('1 follow-up due').click();
  await getButton(page, 'Write follow-up').click();
  await captureState(page, 'composer/follow-up-form', /^After “/);

  await generateEmail(page);
  await captureState(page, 'composer/follow-up-editor', 'Your follow-up');
});
