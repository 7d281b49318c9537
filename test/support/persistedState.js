export const PERSISTED_STATE_KEY = 'persist:milepost';

/** Returns the app's stored state for a device on which `account` is signed in to `edition`. */
export function serializeSignedInState(account, edition = account.user.roles[0]) {
  const { user, accessToken, refreshToken } = account;
  return JSON.stringify({
    session: JSON.stringify({ user, accessToken, refreshToken }),
    preferences: JSON.stringify({ edition, language: null }),
  });
}
