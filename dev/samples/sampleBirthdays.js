export function createSampleBirthdayEntries() {
  return {};
}
