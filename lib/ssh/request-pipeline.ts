const INITIAL_REQUEST_COUNT = 8;
const MIN_REQUEST_COUNT = 2;
const MAX_REQUEST_COUNT = 256;

/** The delay that a transfer may add to a cancel, and to other channels of its connection. */
const MAX_QUEUE_DELAY_MS = 250;

/** Sizes the number of requests in flight to what the link delivers within the delay budget. */
function createRequestWindow() {
  let size = INITIAL_REQUEST_COUNT;
  let completedCount = 0;
  let minLatencyMs = Infinity;

  async function trackRequest<Result>(response: Promise<Result>): Promise<Result> {
    const startTime = performance.now();
    const completedCountAtStart = completedCount;
    const result = await response;

    completedCount += 1;
    const latencyMs = Math.max(1, performance.now() - startTime);
    minLatencyMs = Math.min(minLatencyMs, latencyMs);
    const targetLatencyMs = minLatencyMs + MAX_QUEUE_DELAY_MS;
    const sustainableSize =
      ((completedCount - completedCountAtStart) * targetLatencyMs) / latencyMs;
    // A fast response shows only that the window was not too large, so it never shrinks it.
    const nextSize =
      latencyMs < targetLatencyMs ? Math.max(size, sustainableSize) : sustainableSize;
    size = Math.min(MAX_REQUEST_COUNT, Math.max(MIN_REQUEST_COUNT, nextSize));
    return result;
  }

  return { trackRequest, getSize: () => size };
}

/** Sends `requestCount` overlapping requests, and passes their results to `onResult` in order. */
export async function runPipelinedRequests<Result>(
  requestCount: number,
  sendRequest: (index: number) => Promise<Result>,
  onResult: (result: Result) => Promise<void>
): Promise<void> {
  const window = createRequestWindow();
  const responses: Promise<Result>[] = [];
  let sentCount = 0;

  for (;;) {
    while (sentCount < requestCount && responses.length < window.getSize()) {
      const response = window.trackRequest(sendRequest(sentCount++));
      // After the first failure, the later responses are never awaited.
      void Promise.allSettled([response]);
      responses.push(response);
    }

    const oldestResponse = responses.shift();
    if (!oldestResponse) return;
    await onResult(await oldestResponse);
  }
}
