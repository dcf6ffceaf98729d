import {Module} from '@nestjs/common';
import {PackController} from './pack.controller.js';
import {PackService} from './pack.service.js';

@Module({
  controllers: [PackController],
  providers: [PackService],
  exports: [PackService],
})
export class PackModule {}
