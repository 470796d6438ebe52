import type { Page } from '@playwright/test';

import {
  generateEmail,
  getButton,
  getEntryCard,
  getField,
  getText,
  openTab,
  selectStage,
} from './app';
import { captureBothThemes } from './screenshots';
import { captureState } from './states';

interface MainScreenOptions {
  /** A directory brand that has a contact, and an entry in Won. */
  brandName: string;
  caption: string;
}

async function captureTabs(page: Page, directory: string) {
  await page.goto('/');
  await captureState(page, `${directory}/sparks`, 'Why now');
  await openTab(page, 'profile');
  await captureState(page, `${directory}/profile`, 'Free plan');
  await getButton(page, 'See Pro').click();
  await getText(page, 'Start Pro').waitFor();
  await captureBothThemes(page, `${directory}/paywall`);
  await getButton(page, 'Close').click();
  await openTab(page, 'pipeline');
  await selectStage(page, 'Pitched');
  await captureState(page, `${directory}/pipeline-pitched`, 'Your outreach');
}

async function capturePitching(page: Page, directory: string, brandName: string) {
  await openTab(page, 'brands');
  await page.getByLabel('Search brands', { exact: true }).fill(brandName.slice(0, 2));
  const brandRow = getButton(page, new RegExp(`${brandName}.*Open to`));
  await captureState(page, `${directory}/brands`, brandRow);
  await brandRow.click();
  await captureState(page, `${directory}/brand-detail`, 'Write pitch');
  await getButton(page, 'Write pitch').click();
  await captureState(page, `${directory}/composer`, 'Generate');
  await generateEmail(page);
  await captureState(page, `${directory}/pitch-editor`, 'Get contact');
}

async function captureWin(page: Page, directory: string, options: MainScreenOptions) {
  await openTab(page, 'pipeline');
  await selectStage(page, 'Won');
  await captureState(page, `${directory}/pipeline-won`, 'Your outreach');
  await getEntryCard(page, options.brandName).click();
  await captureState(page, `${directory}/entry`, 'View brand');
  await getButton(page, 'Share your win').click();
  await getField(page, 'Caption (optional)').fill(options.caption);
  await captureState(page, `${directory}/win`, page.getByRole('img', { name: /^Win graphic/ }));
}

/** Captures each main screen of a signed-in free creator into `screenshots/<directory>/`. */
export async function captureMainScreens(
  page: Page,
  directory: string,
  options: MainScreenOptions,
) {
  await captureTabs(page, directory);
  await capturePitching(page, directory, options.brandName);
  await captureWin(page, directory, options);
}
