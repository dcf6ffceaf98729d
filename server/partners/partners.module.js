import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SyncModule} from '../sync/sync.module.js';
import {PartnersController} from './partners.controller.js';
import {PartnersService} from './partners.service.js';
import {Partnership} from './partnership.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Partnership]), SyncModule],
  controllers: [PartnersController],
  providers: [PartnersService],
  exports: [PartnersService],
})
export class PartnersModule {}
