import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {createTutorError} from './errors.js';
import {Conversation, Message, serializeMessage} from './tutor.entities.js';

@Injectable()
@Dependencies(DataSource)
export class ConversationsService {
  constructor(database) {
    this.conversations = database.getRepository(Conversation);
    this.messages = database.getRepository(Message);
  }

  listConversations(user) {
    return this.conversations.find({
      where: {userId: user.id},
      order: {updatedAt: 'DESC'},
    });
  }

  async getConversation(user, id) {
    const conversation = await this.conversations.findOneBy({
      id,
      userId: user.id,
    });
    if (!conversation) throw createTutorError('unknown_conversation');
    return conversation;
  }

  async getTranscript(user, id) {
    const conversation = await this.getConversation(user, id);
    const messages = await this.messages.find({
      where: {conversationId: id},
      order: {position: 'ASC'},
    });
    return {...conversation, messages: messages.map(serializeMessage)};
  }

  async renameConversation(user, id, title) {
    await this.conversations.update({id, userId: user.id}, {title});
    return this.getConversation(user, id);
  }

  async deleteConversation(user, id) {
    const {affected} = await this.conversations.delete({id, userId: user.id});
    if (!affected) throw createTutorError('unknown_conversation');
  }
}
