import { connectivity } from '../../src/device/connectivity';

const URI = 'https://videos.example/talk';
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => jest.useFakeTimers());

test('sends a HEAD request without credentials', async () => {
  fetchMock.mockResolvedValue({ status: 200 });
  await connectivity.isOnline(URI);
  expect(fetchMock).toHaveBeenCalledWith(
    URI,
    expect.objectContaining({ method: 'HEAD', credentials: 'omit' }),
  );
});

test('status 405 counts as online', async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 405 });
  expect(await connectivity.isOnline(URI)).toBe(true);
});

test('a network error counts as offline', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  expect(await connectivity.isOnline(URI)).toBe(false);
});

test('no answer counts as offline after five seconds', async () => {
  fetchMock.mockImplementation(
    (_uri, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const handleResult = jest.fn();
  connectivity.isOnline(URI).then(handleResult);
  await jest.advanceTimersByTimeAsync(4999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith(false);
});
