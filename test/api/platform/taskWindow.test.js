import { setImmediate } from 'node:timers/promises';
import { createTaskWindow } from '../../../server/platform/runtime/createTaskWindow.js';

function createTask() {
  const task = {};
  task.promise = new Promise((resolve, reject) => Object.assign(task, { resolve, reject }));
  return task;
}

const getState = (promise) =>
  Promise.race([Promise.allSettled([promise]).then(([{ status }]) => status), setImmediate('pending')]);

test('a full window waits for its oldest task', async () => {
  const { addTask } = createTaskWindow(2);
  const [first, second] = [createTask(), createTask()];
  expect(await getState(addTask(first.promise))).toBe('fulfilled');
  const addition = addTask(second.promise);
  expect(await getState(addition)).toBe('pending');
  first.resolve();
  expect(await getState(addition)).toBe('fulfilled');
});

test('the error that happened first is thrown, once every task has ended', async () => {
  const { addTask, awaitTasks } = createTaskWindow(3);
  const [first, second] = [createTask(), createTask()];
  await addTask(first.promise);
  await addTask(second.promise);
  const completion = awaitTasks();
  second.reject(new Error('cause'));
  expect(await getState(completion)).toBe('pending');
  first.reject(new Error('consequence'));
  await expect(completion).rejects.toThrow('cause');
});
