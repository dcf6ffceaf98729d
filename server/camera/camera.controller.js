import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Post,
  Res,
} from '@nestjs/common';
import {idSchema} from '../../core/validation/ids.js';
import {AcceptsImage, CurrentUser, UploadedImage} from '../common/index.js';
import {RequiresAccess} from '../entitlement/access.guard.js';
import {CameraService} from './camera.service.js';
import {ScansService} from './scans.service.js';

@Controller('camera')
@Dependencies(CameraService, ScansService)
export class CameraController {
  constructor(camera, scans) {
    this.camera = camera;
    this.scans = scans;
  }

  @Post('translate')
  @HttpCode(200)
  @RequiresAccess()
  @AcceptsImage()
  @Bind(CurrentUser(), UploadedImage(), Res({passthrough: true}))
  translateImage(user, image, response) {
    const connection = new AbortController();
    response.on('close', () => connection.abort());
    return this.camera.scanImage(user, image.buffer, connection.signal);
  }

  @Get('scans')
  @Bind(CurrentUser())
  async listScans(user) {
    return {scans: await this.scans.listScans(user)};
  }

  @Delete('scans/:id')
  @HttpCode(204)
  @Bind(CurrentUser(), Param('id', {schema: idSchema}))
  deleteScan(user, id) {
    return this.scans.deleteScan(user, id);
  }
}
