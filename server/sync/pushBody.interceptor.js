import {promisify} from 'node:util';
import bodyParser from 'body-parser';
import {ApiError} from '../common/index.js';

const MAX_PUSH_MEGABYTES = 16;

const parseJsonBody = promisify(
  bodyParser.json({limit: `${MAX_PUSH_MEGABYTES}mb`}),
);

/** Matches the path as Express routes it: in any case, with an optional trailing slash. */
export const isSyncRequest = request => /^\/sync\/?$/i.test(request.path);

/** Interceptors run after guards, so only an authenticated request's body is parsed. */
export class PushBodyInterceptor {
  async intercept(context, next) {
    const [request, response] = context.getArgs();
    try {
      await parseJsonBody(request, response);
    } catch (error) {
      if (error.status !== 413) throw error;
      throw new ApiError(
        413,
        'too_large',
        `Sync up to ${MAX_PUSH_MEGABYTES} MB at a time.`,
      );
    }
    return next.handle();
  }
}
