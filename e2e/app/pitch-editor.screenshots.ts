import {
  captureMailtoUrl,
  generateEmail,
  getButton,
  getField,
  openComposer,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureState, getBusyButton } from '../support/states';

test('editing as a free creator', async ({ page }) => {
  await openComposer(page, await signInNewCreator(page), 'Dewleaf Skin');
  await generateEmail(page);
  await captureState(page, 'pitch-editor/free', 'Get contact');

  await getField(page, 'Message').fill(
    'Hi [Name],\n\nI have 50K followers and a 9% engagement rate. Shall I send an outline?',
  );
  await captureState(page, 'pitch-editor/draft-warnings', 'Fill in [Name]');

  await failRequests(page, '/pitches/generate', 504, 'ai_timeout');
  await getButton(page, 'Regenerate').click();
  await captureState(page, 'pitch-editor/regeneration-timeout', 'Taking too long');

  await stallRequests(page, '/pitches/generate');
  await getButton(page, 'Regenerate').click();
  await captureState(page, 'pitch-editor/regenerating', getBusyButton(page));

  await page.context().setOffline(true);
  await captureState(page, 'pitch-editor/offline', 'Needs a connection');
});

test('sending as a free creator', async ({ page }) => {
  await openComposer(page, await signInNewCreator(page), 'Dewleaf Skin');
  await generateEmail(page);
  await getField(page, 'To').fill('lena@');
  await getButton(page, 'Open in mail app').click();
  await captureState(page, 'pitch-editor/invalid-recipient', 'Check the address in To');

  await getField(page, 'To').fill('hello@dewleaf.example');
  await captureMailtoUrl(page);
  // The browser's equivalent of returning from the mail app.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await captureState(page, 'pitch-editor/sent-dialog', 'Did you send it?');

  await getButton(page.getByRole('alertdialog'), 'Mark as pitched').click();
  await captureState(page, 'pitch-editor/marked-snackbar', 'Moved to Pitched');
});

test('Pro creator', async ({ page }) => {
  const creator = await signInNewCreator(page, { isPro: true });
  await creator.updateEntry('Glowhaus Labs', { stage: 'responded' });
  await openComposer(page, creator, 'Glowhaus Labs');
  await generateEmail(page);
  await captureState(page, 'pitch-editor/pro', getButton(page, 'Choose a contact'));

  await getButton(page, 'Choose a contact').click();
  await captureState(page, 'pitch-editor/contact-sheet', 'Theo Marsh');

  await getButton(page, /Theo Marsh/).click();
  await getButton(page, 'Mark as pitched').click();
  await captureState(page, 'pitch-editor/move-back-dialog', 'Move back to Pitched?');
});
