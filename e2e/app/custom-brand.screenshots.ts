import { getButton, getField, getRadio, openBrandScreen, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { addCustomBrand, addDueEntry } from '../support/sample-data';
import { captureState } from '../support/states';

test('add form', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/brands');
  await getButton(page, 'Add your own').click();
  await captureState(page, 'custom-brand/add-empty', 'Only you can see');

  await getField(page, 'Website (optional)').fill('not a site');
  await getButton(page, 'Add brand').click();
  await captureState(page, 'custom-brand/add-invalid', 'Enter the brand’s name');

  await getField(page, 'Brand name').fill('Dewleaf');
  await getRadio(page, 'Beauty').click();
  await getField(page, 'Website (optional)').fill('dewleaf.example');
  await captureState(page, 'custom-brand/add-suggestion', 'Already listed');

  await failRequests(page, '/brands', 422, 'limit_exceeded');
  await getButton(page, 'Add brand').click();
  await captureState(page, 'custom-brand/add-limit', 'limit of 2,000 brands');

  await page.context().setOffline(true);
  await captureState(page, 'custom-brand/add-offline', 'Needs a connection');
});

test('detail, editing and deletion', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await addCustomBrand(creator, {
    name: 'Paws Supply',
    category: 'lifestyle',
    website: 'https://paws.example',
    description: 'Rain gear for dogs that dislike rain.',
    recentNews: 'A reflective coat arrives next month.',
  });
  await addDueEntry(creator, 'Paws Supply');
  await openBrandScreen(page, creator, 'brand', 'Paws Supply');
  await captureState(page, 'custom-brand/detail', 'Recent news');

  await getButton(page, 'Brand options').click();
  await captureState(page, 'custom-brand/menu', 'Delete brand');

  await getButton(page, /Edit brand/).click();
  await captureState(page, 'custom-brand/edit', getField(page, 'Brand name'));

  await getButton(page, 'Close').click();
  await getButton(page, 'Brand options').click();
  await getButton(page, /Delete brand/).click();
  await captureState(page, 'custom-brand/delete-dialog', 'Delete Paws Supply?');

  await getButton(page, 'Delete').click();
  await captureState(page, 'custom-brand/deleted-snackbar', 'Brand deleted');
});
