import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Module,
  Post,
  Query,
} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {PLANS} from '../../core/access/index.js';
import {
  dailyNewGoalSchema,
  levelSchema,
} from '../../core/validation/onboarding.js';
import {emailSchema, phoneSchema} from '../../core/validation/signIn.js';
import {CLOCK, MAIL, Public, RECEIPTS} from '../../server/common/index.js';
import {saveDevState} from './devState.js';
import {signInLearner} from './learners.js';
import {TEST_LOGINS} from './testLogins.js';

const DEV = Symbol('dev');

const clockSchema = z.object({advanceDays: z.number().min(-3650).max(3650)});
const loginSchema = z
  .object({
    login: z.enum(Object.keys(TEST_LOGINS)),
    email: emailSchema,
    phone: phoneSchema,
    onboarded: z.boolean(),
    level: levelSchema,
    dailyNewGoal: dailyNewGoalSchema,
  })
  .partial();
const accountSchema = z.object({account: z.union([emailSchema, phoneSchema])});
const storeSchema = accountSchema.extend({
  action: z.enum(['purchase', 'approve', 'cancel', 'refund']),
  plan: z.enum(PLANS).default('monthly'),
  isPending: z.boolean().optional(),
});

@Public()
@Controller('dev')
@Dependencies(DEV, DataSource, CLOCK, MAIL, RECEIPTS)
class DevController {
  constructor(dev, database, clock, outbox, store) {
    this.dev = dev;
    this.database = database;
    this.clock = clock;
    this.outbox = outbox;
    this.store = store;
  }

  @Get('outbox')
  messages() {
    return this.outbox.messages;
  }

  @Get('clock')
  time() {
    return {now: this.clock.now(), offsetMs: this.dev.state.offsetMs};
  }

  @Post('clock')
  @HttpCode(200)
  @Bind(Body({schema: clockSchema}))
  async moveClock({advanceDays}) {
    this.clock.advanceDays(advanceDays);
    await saveDevState(this.database, this.dev.state);
    return this.time();
  }

  @Post('login')
  @HttpCode(200)
  @Bind(Body({schema: loginSchema}))
  async login({login, ...options}) {
    const signIn = TEST_LOGINS[login] ?? signInLearner;
    const {accessToken, refreshToken, user} = await signIn(
      this.dev.getApp(),
      options,
    );
    await saveDevState(this.database, this.dev.state);
    return {accessToken, refreshToken, user};
  }

  @Get('store')
  @Bind(Query({schema: accountSchema}))
  subscription({account}) {
    return {subscription: this.store.current(account)};
  }

  @Post('store')
  @HttpCode(200)
  @Bind(Body({schema: storeSchema}))
  async changeSubscription({action, account, plan, isPending}) {
    const subscription = this.store[action](account, plan, {isPending});
    await saveDevState(this.database, this.dev.state);
    return {subscription};
  }
}

@Module({controllers: [DevController]})
export class DevModule {
  static of(dev) {
    return {module: DevModule, providers: [{provide: DEV, useValue: dev}]};
  }
}
