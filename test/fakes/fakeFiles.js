export function createFakeFiles() {
  return { asyncMethods: {} };
}
