export const DEV_API_PORT = 8000;

/** The development server accepts any ID token and maps each string to its own account. */
export const TEST_ACCOUNTS: [string, string] = ['first-creator', 'second-creator'];
