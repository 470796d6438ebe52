import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchApp, openTab, press, typeText } from '@/test/support/app';
import { createPhone } from '@/test/support/phone';

test('a new creator goes from sign-in to an edited pitch in their mail app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp(await createPhone());

  await press('Continue with Google');
  await typeText('Your name', 'Noor Haddad');
  await press('Food', 'checkbox');
  await press('Continue');
  await press('TikTok', 'checkbox');
  await typeText('TikTok followers', '8.2k');
  await press('Continue');
  await press('Show my Sparks');
  await openTab('pitch');
  await press('Choose a brand');
  await press(/Bramble Pantry/);
  await press('Generate');
  await typeText('Subject', 'Dinner & a plan');
  await typeText('To', 'hello@bramble.example');
  await press('Open in mail app');

  const url = new URL(openUrl.mock.calls[0][0]);
  expect(decodeURIComponent(url.pathname)).toBe('hello@bramble.example');
  expect(url.searchParams.get('subject')).toBe('Dinner & a plan');
  expect(url.searchParams.get('body')).toMatch(/Bramble Pantry[^]*8,200[^]*Noor Haddad/);
  expect(screen.getByText('2 of 3 free left')).toBeOnTheScreen();
});
