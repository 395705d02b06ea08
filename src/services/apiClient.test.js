import { createApiClient } from './apiClient';

function createClient(fetch) {
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const api = createApiClient({
    baseUrl: 'https://api.kinme.example',
    fetch,
    getToken: () => 'token-1',
    ...callbacks,
  });
  return { api, ...callbacks };
}

test('every request carries the bearer token', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createClient(fetch).api.sendRequest('get', '/time');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('a request times out after 15 s', async () => {
  const fetch = jest.fn(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  createClient(fetch).api.sendRequest('get', '/time').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.calls[0][0].code).toBe('timeout');
});

test.each([200, 401, 502])('an HTML page with status %d counts as offline', async (status) => {
  const { api } = createClient(async () => new Response('<html>Hotel Wi-Fi</html>', { status }));

  await expect(api.sendRequest('get', '/passes')).rejects.toMatchObject({ code: 'offline' });
});

test('the code `unauthorized` reports the rejected token', async () => {
  const { api, onUnauthorized } = createClient(async () =>
    Response.json({ code: 'unauthorized', reason: '' }, { status: 401 }),
  );

  await expect(api.sendRequest('get', '/passes')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('a list is read to its last page', async () => {
  const { api } = createClient(async ({ url }) =>
    Response.json(
      url.endsWith('?cursor=next') ? { items: [2] } : { items: [1], nextCursor: 'next' },
    ),
  );

  expect(await api.listAllPages('/passes')).toEqual([1, 2]);
});
