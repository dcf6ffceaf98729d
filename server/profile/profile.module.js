import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PartnersModule} from '../partners/partners.module.js';
import {Photo} from './photo.entity.js';
import {ProfileController} from './profile.controller.js';
import {ProfileService} from './profile.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Photo]), PartnersModule],
  controllers: [ProfileController],
  providers: [ProfileService],
})
export class ProfileModule {}
