type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time, in call order, also after a task rejects. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  let lastRun = Promise.resolve();
  return (task) => {
    lastRun = lastRun.then(task, task);
    return lastRun;
  };
}
