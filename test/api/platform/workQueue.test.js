import { errors } from '../../../server/modules.js';
import { describeError } from '../../../server/platform/http/errorHandler.js';
import { createWorkQueue } from '../../../server/platform/runtime/createWorkQueue.js';

test("a client's backlog does not delay another client", async () => {
  const runTask = createWorkQueue({ concurrency: 1 });
  const order = [];
  await Promise.all(['a', 'a', 'a', 'b'].map((clientKey) => runTask(() => order.push(clientKey), clientKey)));
  expect(order).toEqual(['a', 'b', 'a', 'a']);
});

test('a task past either limit is refused with that limit, and finished tasks make room', async () => {
  const runTask = createWorkQueue({ work: 'photos', concurrency: 1, maxTaskCount: 3, maxClientTaskCount: 2 });
  const failTask = () => Promise.reject(new Error('task failed'));
  const results = await Promise.allSettled(['a', 'a', 'a', 'b', 'c'].map((key) => runTask(failTask, key)));
  expect(results.map(({ reason }) => reason.details?.limit)).toEqual([undefined, undefined, 2, undefined, 3]);
  expect(describeError({ errors }, results[2].reason)).toMatchObject({
    status: 503,
    message: expect.stringContaining('2 photos at once'),
  });
  expect(await runTask(() => 'done', 'a')).toBe('done');
});
