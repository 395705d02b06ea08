export function createFakeDisplay() {
  return {};
}
