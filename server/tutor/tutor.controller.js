import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Res,
} from '@nestjs/common';
import {idParamsSchema} from '../../core/validation/ids.js';
import {
  messageRequestSchema,
  renameRequestSchema,
} from '../../core/validation/tutor.js';
import {CurrentUser} from '../common/index.js';
import {RequiresAccess} from '../entitlement/access.guard.js';
import {ConversationsService} from './conversations.service.js';
import {TutorService} from './tutor.service.js';

const ConversationParams = () => Param({schema: idParamsSchema});

@Controller('tutor')
@Dependencies(TutorService, ConversationsService)
export class TutorController {
  constructor(tutor, conversations) {
    this.tutor = tutor;
    this.conversations = conversations;
  }

  @Post('messages')
  @RequiresAccess()
  @Bind(CurrentUser(), Body({schema: messageRequestSchema}), Res())
  postMessage(user, request, response) {
    return this.tutor.sendReply(user, request, response);
  }

  @Get('conversations')
  @Bind(CurrentUser())
  async listConversations(user) {
    return {
      conversations: await this.conversations.listConversations(user),
      status: await this.tutor.getStatus(user),
    };
  }

  @Get('conversations/:id')
  @Bind(CurrentUser(), ConversationParams())
  getTranscript(user, {id}) {
    return this.conversations.getTranscript(user, id);
  }

  @Patch('conversations/:id')
  @Bind(
    CurrentUser(),
    ConversationParams(),
    Body({schema: renameRequestSchema}),
  )
  renameConversation(user, {id}, {title}) {
    return this.conversations.renameConversation(user, id, title);
  }

  @Delete('conversations/:id')
  @HttpCode(204)
  @Bind(CurrentUser(), ConversationParams())
  deleteConversation(user, {id}) {
    return this.conversations.deleteConversation(user, id);
  }
}
