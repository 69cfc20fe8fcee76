import { runPipelinedRequests } from "~/lib/ssh/request-pipeline";

/** Returns the longest latency and the total duration of 2000 requests on a simulated link. */
async function simulateLink({ roundTripMs, requestsPerSecond }) {
  jest.useFakeTimers();
  let linkFreeAt = 0;
  let maxLatencyMs = 0;

  function sendRequest() {
    linkFreeAt = Math.max(linkFreeAt, performance.now()) + 1000 / requestsPerSecond;
    const latencyMs = linkFreeAt + roundTripMs - performance.now();
    maxLatencyMs = Math.max(maxLatencyMs, latencyMs);
    return new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  void runPipelinedRequests(2000, sendRequest, async () => {});
  await jest.runAllTimersAsync();
  return { maxLatencyMs, durationMs: performance.now() };
}

afterEach(() => jest.useRealTimers());

it("delivers results in request order", async () => {
  const results = [];

  await runPipelinedRequests(
    3,
    (index) => new Promise((resolve) => setTimeout(resolve, 3 - index, index)),
    async (result) => results.push(result)
  );

  expect(results).toEqual([0, 1, 2]);
});

it("stops sending when the consumer rejects", async () => {
  const sendRequest = jest.fn().mockResolvedValue(null);

  await expect(
    runPipelinedRequests(1000, sendRequest, () => Promise.reject(new Error("cancelled")))
  ).rejects.toThrow("cancelled");

  expect(sendRequest).toHaveBeenCalledTimes(8);
});

it("keeps the queue short on a simulated slow link", async () => {
  const { maxLatencyMs } = await simulateLink({ roundTripMs: 80, requestsPerSecond: 32 });

  expect(maxLatencyMs).toBeLessThan(500);
});

it("fills a simulated fast link", async () => {
  const { durationMs } = await simulateLink({ roundTripMs: 80, requestsPerSecond: 2000 });

  expect(durationMs).toBeLessThan(1400);
});
