export function createFakeCardFormView(_backend) {
  return function FakeCardFormView() {
    return null;
  };
}
