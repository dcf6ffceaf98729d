import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import {onboardingSchema} from '../../core/validation/onboarding.js';
import {CurrentUser} from '../common/index.js';
import {UsersService} from './users.service.js';

@Controller('me')
@Dependencies(UsersService)
export class MeController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @Bind(CurrentUser())
  show(user) {
    return user;
  }

  @Post('onboarding')
  @HttpCode(200)
  @Bind(CurrentUser(), Body({schema: onboardingSchema}))
  onboard(user, answers) {
    return this.users.onboard(user, answers);
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentUser())
  delete(user) {
    return this.users.delete(user);
  }
}
