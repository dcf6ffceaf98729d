import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {UsersModule} from '../users/users.module.js';
import {AuthController} from './auth.controller.js';
import {CodesService} from './codes.service.js';
import {Session} from './session.entity.js';
import {SessionGuard} from './session.guard.js';
import {SessionsService} from './sessions.service.js';
import {Tokens} from './tokens.js';

@Module({
  imports: [TypeOrmModule.forFeature([Session]), UsersModule],
  controllers: [AuthController],
  providers: [
    CodesService,
    SessionsService,
    Tokens,
    {provide: APP_GUARD, useClass: SessionGuard},
  ],
})
export class AuthModule {}
