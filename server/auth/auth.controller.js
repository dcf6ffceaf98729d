import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
} from '@nestjs/common';
import {
  emailSignInSchema,
  phoneStartSchema,
  phoneVerifySchema,
  refreshSchema,
  signOutSchema,
} from '../../core/validation/signIn.js';
import {ApiError, ClientAddress, MAIL, Public, SMS} from '../common/index.js';
import {UsersService} from '../users/users.service.js';
import {CodesService} from './codes.service.js';
import {SessionsService} from './sessions.service.js';

@Public()
@Controller('auth')
@Dependencies(CodesService, SessionsService, UsersService, MAIL, SMS)
export class AuthController {
  constructor(codes, sessions, users, mail, sms) {
    this.codes = codes;
    this.sessions = sessions;
    this.users = users;
    this.mail = mail;
    this.sms = sms;
  }

  @Get('methods')
  methods() {
    return {phone: Boolean(this.sms), email: true};
  }

  @Post('phone/start')
  @HttpCode(200)
  @Bind(Body({schema: phoneStartSchema}), ClientAddress())
  startPhone({phone}, address) {
    if (!this.sms) {
      throw new ApiError(
        400,
        'phone_unavailable',
        'Phone sign-in is unavailable. Use your e-mail address.',
      );
    }
    return this.codes.send(this.sms, phone, address);
  }

  @Post('phone/verify')
  @HttpCode(200)
  @Bind(Body({schema: phoneVerifySchema}), ClientAddress())
  async verifyPhone({phone, code}, address) {
    await this.codes.verify(phone, code, address);
    return this.sessions.start(await this.users.findOrCreate({phone}));
  }

  @Post('email')
  @HttpCode(200)
  @Bind(Body({schema: emailSignInSchema}), ClientAddress())
  async email({email, code}, address) {
    if (!code) return this.codes.send(this.mail, email, address);
    await this.codes.verify(email, code, address);
    return this.sessions.start(await this.users.findOrCreate({email}));
  }

  @Post('refresh')
  @HttpCode(200)
  @Bind(Body({schema: refreshSchema}))
  refresh({refreshToken}) {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sign-out')
  @HttpCode(204)
  @Bind(Body({schema: signOutSchema}))
  signOut(session) {
    return this.sessions.end(session);
  }
}
