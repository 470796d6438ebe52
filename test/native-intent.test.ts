import { redirectSystemPath } from '@/app/+native-intent';

const REDIRECT = 'app.pitchfinch:/oauthredirect?state=a&code=b';

test.each([REDIRECT, 'app.pitchfinch://oauthredirect', '/oauthredirect?code=b'])(
  'the OAuth redirect %s does not navigate',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  },
);

test('an OAuth redirect that launches the app opens the root route', () => {
  expect(redirectSystemPath({ path: REDIRECT, initial: true })).toBe('/');
});

test('any other link is unchanged', () => {
  const path = 'pitchfinch://brands?q=oauthredirect';

  expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
