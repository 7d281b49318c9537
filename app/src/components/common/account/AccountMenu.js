// PLACEHOLDER {}: Cards with Change password, Language, Switch edition, About, Delete account and Sign out, for Me and Shop.
export function AccountMenu() {
  return null;
}
