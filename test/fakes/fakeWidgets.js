export function createFakeWidgets() {
  return { asyncMethods: {} };
}
