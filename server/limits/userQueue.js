import pLimit from 'p-limit';
import {from, lastValueFrom} from 'rxjs';
import {ApiError} from '../common/index.js';

export const MAX_QUEUED_REQUESTS = 250;

const createQueueFullError = () =>
  new ApiError(
    429,
    'rate_limited',
    'That is too much at once. Try again in a moment.',
    {retryAfter: 1},
  );

/**
 * Returns `runQueued(userId, task)`, which runs at most `concurrency` tasks of one
 * user at a time, so that a flood delays only its sender. The queues are in memory,
 * since the threads and connections that they protect belong to this process.
 */
export const createUserQueue = ({concurrency}) => {
  const queuesByUserId = new Map();

  return async (userId, task) => {
    const queue = queuesByUserId.get(userId) ?? {
      limit: pLimit(concurrency),
      taskCount: 0,
    };
    if (queue.taskCount >= MAX_QUEUED_REQUESTS) throw createQueueFullError();
    queuesByUserId.set(userId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByUserId.delete(userId);
    }
  };
};

/** Runs each route handler through a `createUserQueue(options)`. */
export class UserQueueInterceptor {
  constructor(options) {
    this.runQueued = createUserQueue(options);
  }

  intercept(context, next) {
    const {user} = context.switchToHttp().getRequest();
    return from(this.runQueued(user.id, () => lastValueFrom(next.handle())));
  }
}
