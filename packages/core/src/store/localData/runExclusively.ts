import type { Stores } from '../stores';
import { createTaskQueue, type EnqueueTask } from '../taskQueue';

const queues = new WeakMap<Stores, EnqueueTask>();

/** Runs backups, restores and deletions one at a time, because a restore continues after its screen is closed. */
export function runExclusively<Result>(stores: Stores, task: () => Promise<Result>): Promise<Result> {
  const enqueue = queues.get(stores) ?? createTaskQueue();
  queues.set(stores, enqueue);
  return enqueue(task);
}
