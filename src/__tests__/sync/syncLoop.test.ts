import { SyncLoop } from '../../sync/syncLoop';

beforeEach(() => jest.useFakeTimers());

test('a task that has failed for an hour is still retried within 30 s', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Network Error'));
  new SyncLoop(task, null).setEnabled(true);
  await jest.advanceTimersByTimeAsync(3_600_000);
  task.mockClear();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(task).toHaveBeenCalled();
});

test('a disabled loop does not run its task', async () => {
  const task = jest.fn();

  await new SyncLoop(task, null).runNow();

  expect(task).not.toHaveBeenCalled();
});

test('requests during a run cause exactly one more run, after it', async () => {
  const task = jest.fn(
    () => new Promise<void>(resolve => setTimeout(resolve, 1000)),
  );
  const loop = new SyncLoop(task, null);
  loop.setEnabled(true);
  await jest.advanceTimersByTimeAsync(100);

  loop.runNow();
  loop.runNow();
  await jest.advanceTimersByTimeAsync(100);
  expect(task).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(task).toHaveBeenCalledTimes(2);
});
