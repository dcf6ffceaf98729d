import {HttpException} from '@nestjs/common';

/** A refusal whose message is fit to show. `details` are added to the reply. */
export class ApiError extends HttpException {
  constructor(statusCode, code, message, details = {}) {
    super({statusCode, code, message, ...details}, statusCode);
    this.code = code;
  }
}
