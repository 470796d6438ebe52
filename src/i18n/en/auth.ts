export const auth = {
  headline: 'Pitch the right brand at\u00a0the right moment',
  valueStatement:
    'Fresh ideas every Monday, a personal email in seconds, and every deal in one place.',
  signIn: 'Continue with Google',
  consent: 'By continuing you agree to our',
  errorTitle: 'Couldn’t sign you in',
  errorMessage: 'Google didn’t confirm your account.',
  expiredTitle: 'Please sign in again',
  expiredMessage: 'Any unsent changes are safe on this phone.',
  illustration: {
    sparkTitle: 'A launch in eight days',
    sparkSubtitle: 'A reason to write this week',
    pitchSubject: 'Collab idea for your launch',
    winTitle: 'Deal won',
    winSubtitle: 'Share the news',
  },
} as const;
