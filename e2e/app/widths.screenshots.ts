import { randomUUID } from 'node:crypto';

import { getButton, getCheckbox, getField, prepareStorage, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { captureMainScreens } from '../support/main-screens';
import { addSamplePipeline } from '../support/sample-data';
import { captureState } from '../support/states';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 880 },
];

for (const viewport of VIEWPORTS) {
  const directory = `width-${viewport.width}`;

  test.describe(directory, () => {
    test.use({ viewport });

    test('welcome and onboarding', async ({ page }) => {
      await prepareStorage(page, { 'dev.account': randomUUID() });
      await page.goto('/');
      await captureState(page, `${directory}/welcome`, 'Continue with Google');

      await getButton(page, 'Continue with Google').click();
      await getField(page, 'Your name').fill('Maya Ortiz');
      await getButton(page, 'Continue').click();
      await getCheckbox(page, 'Instagram').click();
      await getField(page, 'Instagram followers').fill('8.2k');
      await captureState(page, `${directory}/onboarding`, 'Step 2 of 3');
    });

    test('main screens', async ({ page }) => {
      await addSamplePipeline(await signInNewCreator(page));
      await captureMainScreens(page, directory, {
        brandName: 'Dewleaf Skin',
        caption: 'Three videos for the winter launch',
      });
    });
  });
}
