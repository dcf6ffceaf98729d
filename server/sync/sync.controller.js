import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
  UseInterceptors,
} from '@nestjs/common';
import {pullSchema, pushSchema} from '../../core/validation/sync.js';
import {CurrentUser} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {UserQueueInterceptor} from '../limits/userQueue.js';
import {PushBodyInterceptor} from './pushBody.interceptor.js';
import {SyncService} from './sync.service.js';

export const PUSH_LIMIT = {
  name: 'sync',
  max: 3000,
  windowMs: 600_000,
  message: 'Syncing too often. Your changes are kept and will be sent soon.',
};

// Below the connection pool's size, and above 1 so that a stalled upload does not
// block its own retry.
const CONCURRENT_REQUESTS_PER_USER = 4;

// It needs no subscription: a lapsed learner's words and reviews are still theirs.
@Controller('sync')
@UseInterceptors(
  new UserQueueInterceptor({concurrency: CONCURRENT_REQUESTS_PER_USER}),
)
@Dependencies(SyncService, RateLimiter)
export class SyncController {
  constructor(sync, limiter) {
    this.sync = sync;
    this.limiter = limiter;
  }

  @Get()
  @Bind(CurrentUser(), Query({schema: pullSchema}))
  pull(user, query) {
    return this.sync.pull(user.id, query);
  }

  @Post()
  @HttpCode(200)
  @UseInterceptors(PushBodyInterceptor)
  @Bind(CurrentUser(), Body({schema: pushSchema}))
  async push(user, changes) {
    await this.limiter.consume(PUSH_LIMIT, user);
    return this.sync.push(user.id, changes);
  }
}
