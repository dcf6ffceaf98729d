import {Global, Module} from '@nestjs/common';
import {RateLimiter} from './rateLimiter.js';

@Global()
@Module({providers: [RateLimiter], exports: [RateLimiter]})
export class LimitsModule {}
