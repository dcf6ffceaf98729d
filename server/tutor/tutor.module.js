import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SettingsModule} from '../settings/settings.module.js';
import {ConversationsService} from './conversations.service.js';
import {LearnerProfileService} from './learnerProfile.service.js';
import {TurnsService} from './turns.service.js';
import {TutorController} from './tutor.controller.js';
import {Conversation, Message} from './tutor.entities.js';
import {TutorService} from './tutor.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Conversation, Message]), SettingsModule],
  controllers: [TutorController],
  providers: [
    TutorService,
    TurnsService,
    ConversationsService,
    LearnerProfileService,
  ],
})
export class TutorModule {}
