import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import {HOUR_MS} from '../../core/access/index.js';
import {
  openedEntriesSchema,
  receiptSchema,
} from '../../core/validation/entitlement.js';
import {CurrentUser} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {EntitlementService} from './entitlement.service.js';
import {SubscriptionsService} from './subscriptions.service.js';

const RECEIPT_LIMIT = {
  name: 'receipts',
  max: 300,
  windowMs: HOUR_MS,
  message: 'Too many purchases were checked. Try again later.',
};

@Controller('me')
@Dependencies(EntitlementService, SubscriptionsService, RateLimiter)
export class EntitlementController {
  constructor(entitlements, subscriptions, limiter) {
    this.entitlements = entitlements;
    this.subscriptions = subscriptions;
    this.limiter = limiter;
  }

  @Get('entitlement')
  @Bind(CurrentUser())
  show(user) {
    return this.entitlements.refreshEntitlement(user);
  }

  @Post('receipts')
  @HttpCode(200)
  @Bind(CurrentUser(), Body({schema: receiptSchema}))
  async redeem(user, {receipt}) {
    await this.limiter.consume(RECEIPT_LIMIT, user);
    await this.subscriptions.redeem(user, receipt);
    return this.entitlements.getStoredEntitlement(user);
  }

  @Post('opened-entries')
  @HttpCode(200)
  @Bind(CurrentUser(), Body({schema: openedEntriesSchema}))
  recordOpenedEntries(user, {opened}) {
    return this.entitlements.recordOpenedEntries(user, opened);
  }
}
