import {Catch, HttpException, Logger} from '@nestjs/common';
import {ApiError} from './ApiError.js';

const REPLIES = {
  400: ['invalid_request', 'The request could not be read.'],
  404: ['not_found', 'There is nothing at this address.'],
  409: ['conflict', 'That changed in the meantime. Try again.'],
  413: ['too_large', 'That is too large to send.'],
  500: ['server_error', 'Something went wrong on our side. Try again.'],
  503: ['unavailable', 'Cidou is unavailable for a moment. Try again.'],
};

// PostgreSQL's error classes, and what its driver says when the link drops.
const BAD_VALUE = /^(22...|54000|54001)$/;
const LOST_RACE = /^(23503|23505|40001|40P01)$/;
const NO_DATABASE = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE)$/;
const LINK_DROPPED =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query runner already released/;

const statusOf = error => {
  if (error instanceof HttpException) return error.getStatus();
  // Express's own parts, such as the body parser, mark the client's faults.
  if (error?.status >= 400 && error.status < 500) return error.status;
  if (BAD_VALUE.test(error?.code)) return 400;
  if (LOST_RACE.test(error?.code)) return 409;
  if (NO_DATABASE.test(error?.code)) return 503;
  return LINK_DROPPED.test(error?.message) ? 503 : 500;
};

const replyTo = error => {
  if (error instanceof ApiError) return error.getResponse();
  const statusCode = statusOf(error);
  const [code, message] =
    REPLIES[statusCode] ?? REPLIES[statusCode < 500 ? 400 : 500];
  return {statusCode, code, message};
};

/** An error's kind and place, without its message, which may quote a learner. */
export const describeError = error =>
  [
    [error?.name, error?.code].filter(Boolean).join(' '),
    ...(String(error?.stack).match(/^ {4}at .*$/gm) ?? []),
  ].join('\n');

@Catch()
export class ErrorFilter {
  logger = new Logger('Request');

  catch(error, host) {
    const [request, response] = host.getArgs();
    const reply = replyTo(error);
    if (reply.statusCode >= 500 && !(error instanceof ApiError)) {
      const route = `${request.method} ${request.route?.path}`;
      this.logger.error(`${route}: ${describeError(error)}`);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (reply.retryAfter) response.set('Retry-After', reply.retryAfter);
    response.status(reply.statusCode).type('json').json(reply);
  }
}
