import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  StreamableFile,
} from '@nestjs/common';
import {idParamsSchema} from '../../core/validation/ids.js';
import {profileSchema} from '../../core/validation/profile.js';
import {AcceptsImage, CurrentUser, UploadedImage} from '../common/index.js';
import {ProfileService} from './profile.service.js';

@Controller()
@Dependencies(ProfileService)
export class ProfileController {
  constructor(profiles) {
    this.profiles = profiles;
  }

  @Patch('me')
  @Bind(CurrentUser(), Body({schema: profileSchema}))
  updateProfile(user, {displayName}) {
    return this.profiles.renameUser(user, displayName);
  }

  @Post('me/photo')
  @HttpCode(200)
  @AcceptsImage()
  @Bind(CurrentUser(), UploadedImage())
  uploadPhoto(user, {buffer}) {
    return this.profiles.replacePhoto(user, buffer);
  }

  @Get('photos/:id')
  @Bind(CurrentUser(), Param({schema: idParamsSchema}))
  async getPhoto(user, {id}) {
    const jpeg = await this.profiles.readPhoto(user.id, id);
    return new StreamableFile(jpeg, {type: 'image/jpeg'});
  }
}
