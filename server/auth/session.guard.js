import {Dependencies, Injectable} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {IS_PUBLIC} from '../common/index.js';
import {SessionsService} from './sessions.service.js';

/** Guards every route that is not marked `@Public()`. */
@Injectable()
@Dependencies(Reflector, SessionsService)
export class SessionGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(IS_PUBLIC, targets)) return true;

    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.user = await this.sessions.userOf(token);
    return true;
  }
}
