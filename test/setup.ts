// Hermes lacks these constructors, which Node provides.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

// The real `createURL` reads the scheme from the native manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `pitchfinch://${path}`,
}));
