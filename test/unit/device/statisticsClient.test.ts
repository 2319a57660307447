import { createStatisticsClient } from '../../../src/device/statisticsClient';
import { startStatisticsEndpoint } from '../../fakes/statisticsEndpoint';
import { createVirtualClock } from '../../fakes/virtualClock';

const STATISTICS = { length: 10, bucket: '5-15', restCount: 1 };

let endpoint;
afterEach(() => endpoint.close());

async function createFixture(statusCode, overrides = {}) {
  endpoint = await startStatisticsEndpoint(statusCode);
  const clock = createVirtualClock();
  const fetchSpy = jest.fn(fetch);
  const client = createStatisticsClient({
    url: endpoint.url,
    clock,
    fetch: fetchSpy,
    ...overrides,
  });
  return { clock, client, fetchSpy };
}

it('posts the three fields as JSON, and no other field of its argument', async () => {
  const { client } = await createFixture(204);
  await client.postStatistics({ ...STATISTICS, steps: 1200 });
  expect(endpoint.requests).toMatchObject([
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"length":10,"bucket":"5-15","restCount":1}',
    },
  ]);
});

it('neither sends nor stores cookies', async () => {
  const { client, fetchSpy } = await createFixture(204);
  await client.postStatistics(STATISTICS);
  expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit');
});

it.each([undefined, ''])('sends nothing when the URL is %p', async (url) => {
  const { client, fetchSpy } = await createFixture(204, { url });
  await client.postStatistics(STATISTICS);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('does not retry after a server error', async () => {
  const { client, clock } = await createFixture(500);
  await client.postStatistics(STATISTICS);
  expect(endpoint.requests).toHaveLength(1);
  expect(clock.getTimerCount()).toBe(0);
});

it('resolves when the request rejects', async () => {
  const { client, fetchSpy } = await createFixture(204);
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  await expect(client.postStatistics(STATISTICS)).resolves.toBeUndefined();
});

it('aborts the request at 5 s on the clock', async () => {
  const { client, clock, fetchSpy } = await createFixture(null);
  const completion = client.postStatistics(STATISTICS);
  await endpoint.firstRequest;
  const { signal } = fetchSpy.mock.calls[0][1];
  await clock.advanceBy(4999);
  expect(signal.aborted).toBe(false);
  await clock.advanceBy(1);
  await completion;
  expect(signal.aborted).toBe(true);
});

it('resolves at 5 s even if the aborted request never settles', async () => {
  const { client, clock, fetchSpy } = await createFixture(null);
  fetchSpy.mockReturnValue(new Promise(() => {}));
  const completion = client.postStatistics(STATISTICS);
  await clock.advanceBy(5000);
  await expect(completion).resolves.toBeUndefined();
});
