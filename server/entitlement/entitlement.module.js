import {Global, Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {EntitlementController} from './entitlement.controller.js';
import {Entitlement, Subscription} from './entitlement.entities.js';
import {EntitlementService} from './entitlement.service.js';
import {SubscriptionsService} from './subscriptions.service.js';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([Entitlement, Subscription])],
  controllers: [EntitlementController],
  providers: [EntitlementService, SubscriptionsService],
  exports: [EntitlementService],
})
export class EntitlementModule {}
