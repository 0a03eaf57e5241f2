import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while the task is running. */
  startTask: () => void;
}

/** Lets a progress indicator render before a task blocks the JavaScript thread. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function useExclusiveTask(task: () => Promise<void>, onFailure: () => void): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before `isRunning` is rendered.
  const isRunningRef = useRef(false);

  async function runTask() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await yieldToRenderer().then(task).catch(onFailure);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, startTask: () => void runTask() };
}
