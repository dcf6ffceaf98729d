import {StandardSchemaValidationPipe} from '@nestjs/common';
import {ApiError} from './ApiError.js';

const STOCK_MESSAGE = /^(Invalid|Too (big|small)|Unrecognized)\b/;

// Our own messages are whole sentences; zod's need the field's name.
const refusalOf = ([{message, path = []}]) => {
  const field = path.join('.');
  const text =
    field && STOCK_MESSAGE.test(message) ? `${field}: ${message}` : message;
  return new ApiError(400, 'invalid_input', text.slice(0, 300), {field});
};

export const createValidationPipe = () =>
  new StandardSchemaValidationPipe({exceptionFactory: refusalOf});
