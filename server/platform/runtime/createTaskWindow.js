/** Lets a producer start up to `size` tasks before it waits for the oldest. Each function throws the first error. */
export function createTaskWindow(size) {
  const tasks = [];
  const errors = [];

  function throwFirstError() {
    if (errors.length > 0) throw errors[0];
  }

  return {
    /** Takes a promise, and resolves when there is room for another. */
    async addTask(task) {
      tasks.push(task.catch((error) => errors.push(error)));
      await tasks.at(-size);
      throwFirstError();
    },
    /** Settles only when every task has. */
    async awaitTasks() {
      await Promise.all(tasks);
      throwFirstError();
    },
  };
}
