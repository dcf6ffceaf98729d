import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {StudySummaries} from './studySummaries.js';
import {SyncController} from './sync.controller.js';
import {LIST_ENTITIES, SyncAccount} from './sync.entities.js';
import {SyncService} from './sync.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([SyncAccount, ...Object.values(LIST_ENTITIES)]),
  ],
  controllers: [SyncController],
  providers: [SyncService, StudySummaries],
  exports: [SyncService, StudySummaries],
})
export class SyncModule {}
