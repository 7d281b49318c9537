// PLACEHOLDER {}: for Home.
export function DueReminderCards() {
  return null;
}
