import 'reflect-metadata';
import {NestFactory} from '@nestjs/core';
import compression from 'compression';
import helmet from 'helmet';
import {AppModule} from './app.module.js';
import {ErrorFilter} from './common/error.filter.js';
import {createValidationPipe} from './common/validation.js';
import {isSyncRequest} from './sync/pushBody.interceptor.js';

const EXPOSED_HEADERS = [
  'Accept-Ranges',
  'Content-Length',
  'Content-Range',
  'Date',
  'ETag',
  'Retry-After',
];

const systemClock = {now: () => new Date()};

// Pack ranges and event streams must reach the client as they are.
const isJson = (_, response) =>
  /^application\/json/.test(response.get('Content-Type'));

// PushBodyInterceptor parses the larger bodies of /sync.
const usesDefaultParser = request =>
  request.is('json') && !isSyncRequest(request);

const uncachedByDefault = (_, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/**
 * The migrated Nest application, ready for `listen`. It is handed its outside
 * parts (see common/parts.js), and any further Nest `modules`.
 */
export const createServer = async ({
  clock = systemClock,
  modules = [],
  logger = ['fatal', 'error', 'warn'],
  ...parts
}) => {
  const {corsOrigins, proxyHops} = parts.settings;
  const app = await NestFactory.create(
    AppModule.of({...parts, clock}, modules),
    {abortOnError: false, bodyParser: false, logger},
  );
  app.set('trust proxy', proxyHops);
  app.set('etag', false);
  app.use(helmet(), uncachedByDefault, compression({filter: isJson}));
  app.enableCors({
    origin: corsOrigins,
    exposedHeaders: EXPOSED_HEADERS,
    maxAge: 86_400,
  });
  app.useBodyParser('json', {limit: '1mb', type: usesDefaultParser});
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  // Longer than a proxy's usual minute, so that it never reuses a closing socket.
  app.getHttpServer().keepAliveTimeout = 65_000;
  return app;
};
