import {
  getButton,
  getField,
  getRadio,
  openBrandScreen,
  setDevSetting,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureBothThemes } from '../support/screenshots';
import { captureState } from '../support/states';

test.beforeEach(async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.updateEntry('Dewleaf Skin', { stage: 'won' });
  await openBrandScreen(page, creator, 'win', 'Dewleaf Skin');
});

test('color themes', async ({ page }) => {
  await getField(page, 'Caption (optional)').fill('Three videos for the winter launch');
  for (const theme of ['Light', 'Dark', 'Brand']) {
    await getRadio(page, theme).click();
    await captureBothThemes(page, `win/theme-${theme.toLowerCase()}`);
  }
});

test('saving to photos', async ({ page }) => {
  await getButton(page, 'Save').click();
  await captureState(page, 'win/saved-snackbar', 'Saved to your photos');

  await setDevSetting(page, 'permissions', 'denied');
  await getButton(page, 'Save').click();
  await captureState(page, 'win/photos-denied-snackbar', 'Share still works');
});
