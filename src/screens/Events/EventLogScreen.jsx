export function EventLogScreen() {
  return null;
}
