/** Returns `enqueue(task)`, which runs asynchronous tasks one at a time and returns each task's result. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return function enqueue(task) {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
