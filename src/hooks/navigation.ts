import { router } from 'expo-router';

/** A screen that a link opened has no history, so it returns to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and selects the tab at `path`. */
export function openTab(path: '/' | '/brands' | '/pitch'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function openPaywall(): void {
  router.navigate('/paywall');
}

export function openBrand(brandId: string): void {
  router.navigate({ pathname: '/brand/[brandId]', params: { brandId } });
}

export function openEntry(brandId: string): void {
  router.navigate({ pathname: '/entry/[brandId]', params: { brandId } });
}

export function openWinGraphic(brandId: string): void {
  router.navigate({ pathname: '/win/[brandId]', params: { brandId } });
}

export function openBrandPicker(): void {
  router.navigate('/brand-picker');
}
