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
