export function UrgentMessageCard() {
  return null;
}
