import createAppConfig from '../app.config';

function setReleaseEnvironment(apiUrl) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release build with the API address %p fails',
  (apiUrl) => {
    setReleaseEnvironment(apiUrl);

    expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an https address');
  },
);

test('a release build with an https API address succeeds', () => {
  setReleaseEnvironment('https://api.example.com');

  expect(createAppConfig().name).toBe('Kinme');
});
