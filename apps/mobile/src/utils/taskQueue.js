/** Returns enqueueTask(task), which runs async tasks one at a time, in order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`; the queue continues.
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
