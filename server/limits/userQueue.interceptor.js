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
 * Runs at most `concurrency` of one user's requests at a time, so that a flood
 * delays only its sender. The queues are in memory, since the worker threads and
 * database connections that they protect belong to this process.
 */
export class UserQueueInterceptor {
  queuesByUserId = new Map();

  constructor({concurrency}) {
    this.concurrency = concurrency;
  }

  intercept(context, next) {
    const {user} = context.switchToHttp().getRequest();
    return from(this.runQueued(user.id, () => lastValueFrom(next.handle())));
  }

  async runQueued(userId, handleRequest) {
    const queue = this.queuesByUserId.get(userId) ?? {
      limit: pLimit(this.concurrency),
      requestCount: 0,
    };
    if (queue.requestCount >= MAX_QUEUED_REQUESTS) throw createQueueFullError();
    this.queuesByUserId.set(userId, queue);
    queue.requestCount += 1;
    try {
      return await queue.limit(handleRequest);
    } finally {
      queue.requestCount -= 1;
      if (queue.requestCount === 0) this.queuesByUserId.delete(userId);
    }
  }
}
