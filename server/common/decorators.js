import {createParamDecorator, SetMetadata} from '@nestjs/common';
import ipaddr from 'ipaddr.js';

export const IS_PUBLIC = Symbol('isPublic');

/** Opens a route or controller to callers with no session. */
export const Public = () => SetMetadata(IS_PUBLIC, true);

/** The caller's user row. */
export const CurrentUser = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest().user,
);

/** The caller's address for limits. An IPv6 customer holds a whole /64. */
export const ClientAddress = createParamDecorator((_, context) => {
  const {ip = ''} = context.switchToHttp().getRequest();
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
});
