export function createFakeSharing() {
  return { asyncMethods: {} };
}
