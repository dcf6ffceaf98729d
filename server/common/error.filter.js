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

// PostgreSQL SQLSTATE codes, and Node's codes for a socket that fails or drops.
const INVALID_VALUE_CODES = /^(22...|54000|54001)$/;
const CONFLICT_CODES = /^(23503|23505|40001|40P01)$/;
const CONNECTION_ERROR_CODES =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg and TypeORM set no code on these errors.
const CONNECTION_ERROR_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query runner already released/;

const isConnectionError = error =>
  ['connect', 'getaddrinfo'].includes(error?.syscall) ||
  CONNECTION_ERROR_CODES.test(error?.code) ||
  CONNECTION_ERROR_MESSAGES.test(error?.message);

const getStatusCode = error => {
  if (error instanceof HttpException) return error.getStatus();
  // Express middleware, such as the body parser, sets `status` on client errors.
  if (error?.status >= 400 && error.status < 500) return error.status;
  if (INVALID_VALUE_CODES.test(error?.code)) return 400;
  if (CONFLICT_CODES.test(error?.code)) return 409;
  return isConnectionError(error) ? 503 : 500;
};

const replyTo = error => {
  if (error instanceof ApiError) return error.getResponse();
  const statusCode = getStatusCode(error);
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
