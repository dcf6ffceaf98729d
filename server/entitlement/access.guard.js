import {Dependencies, Injectable, UseGuards} from '@nestjs/common';
import {ApiError} from '../common/index.js';
import {EntitlementService} from './entitlement.service.js';

@Injectable()
@Dependencies(EntitlementService)
class AccessGuard {
  constructor(entitlements) {
    this.entitlements = entitlements;
  }

  async canActivate(context) {
    const {user} = context.switchToHttp().getRequest();
    if (await this.entitlements.hasAccess(user)) return true;
    throw new ApiError(
      402,
      'subscription_required',
      'Subscribe to use this feature.',
    );
  }
}

/** Answers 402 unless the caller has a running trial or subscription. */
export const RequiresAccess = () => UseGuards(AccessGuard);
