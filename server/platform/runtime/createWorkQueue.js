import pLimit from 'p-limit';

/** A work queue refused a task. `details` is `{ work, limit }`. */
export class OverloadError extends Error {
  constructor(details) {
    super(`the queue of ${details.work} is at its limit of ${details.limit} tasks`);
    this.details = details;
  }
}

/**
 * Returns `runTask(task, clientKey?)`, which runs `concurrency` tasks at once in this process, and refuses one at
 * once when `maxTaskCount` are unfinished. `work` is the customer's word for the tasks.
 * The tasks of one `clientKey` join the queue `clientConcurrency` at a time, so that a client's backlog does not
 * delay another client, and `maxClientTaskCount` of them may be unfinished.
 */
export function createWorkQueue({
  work,
  concurrency,
  clientConcurrency = 1,
  maxTaskCount = Infinity,
  maxClientTaskCount = Infinity,
}) {
  const limitConcurrency = pLimit(concurrency);
  const clients = new Map();
  let taskCount = 0;

  async function runClientTask(task, clientKey) {
    const client = clients.get(clientKey) ?? { taskCount: 0, limitConcurrency: pLimit(clientConcurrency) };
    clients.set(clientKey, client);
    client.taskCount += 1;
    try {
      return await client.limitConcurrency(() => limitConcurrency(task));
    } finally {
      client.taskCount -= 1;
      if (client.taskCount === 0) clients.delete(clientKey);
    }
  }

  return async function runTask(task, clientKey) {
    if (taskCount >= maxTaskCount) throw new OverloadError({ work, limit: maxTaskCount });
    if (clients.get(clientKey)?.taskCount >= maxClientTaskCount) {
      throw new OverloadError({ work, limit: maxClientTaskCount });
    }
    taskCount += 1;
    try {
      return await (clientKey ? runClientTask(task, clientKey) : limitConcurrency(task));
    } finally {
      taskCount -= 1;
    }
  };
}
