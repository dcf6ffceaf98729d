import {Bind, Body, Controller, Dependencies, Get, Patch} from '@nestjs/common';
import {settingsPatchSchema} from '../../core/validation/settings.js';
import {CurrentUser} from '../common/index.js';
import {SettingsService} from './settings.service.js';

@Controller('me/settings')
@Dependencies(SettingsService)
export class SettingsController {
  constructor(settings) {
    this.settings = settings;
  }

  @Get()
  @Bind(CurrentUser())
  getSettings(user) {
    return this.settings.readSettings(user.id);
  }

  @Patch()
  @Bind(CurrentUser(), Body({schema: settingsPatchSchema}))
  async updateSettings(user, {ageMs = {}, ...changes}) {
    await this.settings.applyChanges(user.id, changes, ageMs);
    return this.settings.readSettings(user.id);
  }
}
