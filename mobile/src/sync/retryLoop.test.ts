import { createRetryLoop } from "./retryLoop";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test("requests made during an attempt share one later attempt", async () => {
  const runAttempt = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100)));
  const loop = createRetryLoop(runAttempt);
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(50);
  loop.requestRun();
  loop.requestRun();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

test("the delay between failed attempts doubles up to a minute", async () => {
  const attemptSeconds = [];
  const loop = createRetryLoop(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error("Network Error");
  });
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("cancelling stops the retries", async () => {
  const runAttempt = jest.fn().mockRejectedValue(new Error("Network Error"));
  const loop = createRetryLoop(runAttempt);
  await loop.requestRun();
  loop.cancelRuns();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(runAttempt).toHaveBeenCalledTimes(1);
});
