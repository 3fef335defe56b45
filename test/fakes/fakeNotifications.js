export function createFakeNotifications() {
  return { asyncMethods: {} };
}
