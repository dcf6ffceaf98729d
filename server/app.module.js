import {Module} from '@nestjs/common';
import {AuthModule} from './auth/auth.module.js';
import {CameraModule} from './camera/camera.module.js';
import {PartsModule} from './common/index.js';
import {createDatabaseModule} from './database/database.module.js';
import {ExpiredRows} from './database/expiredRows.js';
import {DictionaryModule} from './dictionary/dictionary.module.js';
import {EntitlementModule} from './entitlement/entitlement.module.js';
import {HealthController} from './health/health.controller.js';
import {LimitsModule} from './limits/limits.module.js';
import {PackModule} from './pack/pack.module.js';
import {PartnersModule} from './partners/partners.module.js';
import {ProfileModule} from './profile/profile.module.js';
import {SettingsModule} from './settings/settings.module.js';
import {SyncModule} from './sync/sync.module.js';
import {TutorModule} from './tutor/tutor.module.js';
import {UsersModule} from './users/users.module.js';

@Module({
  imports: [
    LimitsModule,
    AuthModule,
    UsersModule,
    EntitlementModule,
    DictionaryModule,
    PackModule,
    SyncModule,
    TutorModule,
    CameraModule,
    ProfileModule,
    PartnersModule,
    SettingsModule,
  ],
  controllers: [HealthController],
  providers: [ExpiredRows],
})
export class AppModule {
  static of(parts, modules) {
    return {
      module: AppModule,
      imports: [PartsModule.of(parts), createDatabaseModule(), ...modules],
    };
  }
}
