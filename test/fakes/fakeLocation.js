export function createFakeLocation() {
  return { asyncMethods: {} };
}
