import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import {pullSchema, pushSchema} from '../../core/validation/sync.js';
import {CurrentUser} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {SyncService} from './sync.service.js';

export const PUSH_LIMIT = {
  name: 'sync',
  max: 3000,
  windowMs: 600_000,
  message: 'Syncing too often. Your changes are kept and will be sent soon.',
};

// It needs no subscription: a lapsed learner's words and reviews are still theirs.
@Controller('sync')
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
  @Bind(CurrentUser(), Body({schema: pushSchema}))
  async push(user, changes) {
    await this.limiter.consume(PUSH_LIMIT, user);
    return this.sync.push(user.id, changes);
  }
}
