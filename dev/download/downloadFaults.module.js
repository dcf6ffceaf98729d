import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Module,
  Post,
} from '@nestjs/common';
import {z} from 'zod';
import {Public} from '../../server/common/index.js';
import {createFaultProxy, hasPassedProxy, isPackRequest} from './faultProxy.js';
import {faultSchema} from './faults.js';

const PROXY = Symbol('faultProxy');

const changesSchema = z
  .object({
    bytesPerSecond: z.int().min(1000).nullable(),
    strike: z.enum(['reset', 'corrupt']),
    faults: z.array(faultSchema).max(100),
  })
  .partial();

@Public()
@Controller('dev/download')
@Dependencies(PROXY)
class DownloadFaultsController {
  constructor(proxy) {
    this.proxy = proxy;
  }

  @Get()
  show() {
    const {link, transfers} = this.proxy;
    return {bytesPerSecond: link.bytesPerSecond, transfers};
  }

  @Post()
  @HttpCode(200)
  @Bind(Body({schema: changesSchema}))
  change({bytesPerSecond, strike, faults = []}) {
    if (bytesPerSecond !== undefined)
      this.proxy.link.bytesPerSecond = bytesPerSecond;
    if (strike) this.proxy.strike(strike);
    this.proxy.inject(...faults);
    return this.show();
  }

  @Delete()
  @HttpCode(204)
  clear() {
    this.proxy.clear();
  }
}

/** Sends the dev API's requests for the pack through the fault proxy and back to itself. */
@Module({
  controllers: [DownloadFaultsController],
  providers: [{provide: PROXY, useFactory: createFaultProxy}],
})
@Dependencies(PROXY)
export class DownloadFaultsModule {
  constructor(proxy) {
    this.proxy = proxy;
  }

  configure(consumer) {
    const divert = (request, response, next) => {
      if (!isPackRequest(request) || hasPassedProxy(request)) return next();
      const {localAddress: host, localPort: port} = request.socket;
      this.proxy.handle(request, response, {host, port});
    };
    consumer.apply(divert).forRoutes('dict/packs/:version');
  }
}
