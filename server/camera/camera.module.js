import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CameraController} from './camera.controller.js';
import {CameraService} from './camera.service.js';
import {CameraScan} from './scan.entity.js';
import {ScansService} from './scans.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([CameraScan])],
  controllers: [CameraController],
  providers: [CameraService, ScansService],
})
export class CameraModule {}
