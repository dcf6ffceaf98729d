import {randomUUID} from 'node:crypto';
import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource, In} from 'typeorm';
import {MESSAGES_PER_REQUEST} from '../../core/validation/tutor.js';
import {CLOCK} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {createTutorError} from './errors.js';
import {createExchange, isRetry, loadRecentExchanges} from './exchanges.js';
import {
  DAILY_LIMIT,
  MAX_CONVERSATION_MESSAGES,
  MAX_CONVERSATIONS,
  RETRY_LIMIT,
} from './limits.js';
import {createPreview, createTitle} from './titles.js';
import {Conversation, Message} from './tutor.entities.js';

const NEXT_REVISION = {revision: () => 'revision + 1'};
const HISTORY_EXCHANGE_COUNT = MESSAGES_PER_REQUEST / 2 - 1;

const getMessageKey = ({conversationId, id}) => ({conversationId, id});

const lockConversation = (manager, where) =>
  manager.findOne(Conversation, {where, lock: {mode: 'pessimistic_write'}});

const insertConversation = async (manager, conversation) => {
  const {userId} = conversation;
  if ((await manager.countBy(Conversation, {userId})) >= MAX_CONVERSATIONS) {
    throw createTutorError('too_many_conversations');
  }
  await manager
    .createQueryBuilder()
    .insert()
    .into(Conversation)
    .values(conversation)
    .orIgnore()
    .execute();
};

const assertCanAppend = async (manager, question) => {
  if (question.position >= MAX_CONVERSATION_MESSAGES) {
    throw createTutorError('conversation_full');
  }
  if (await manager.existsBy(Message, getMessageKey(question))) {
    throw createTutorError('stale_question');
  }
};

const buildHistory = exchanges =>
  exchanges
    .slice(-HISTORY_EXCHANGE_COUNT)
    .filter(({reply}) => reply.text)
    .map(({question, reply}) => ({question: question.text, reply: reply.text}));

/** Stores each attempt at a reply (a turn), and keeps the quota consistent with it. */
@Injectable()
@Dependencies(DataSource, RateLimiter, CLOCK)
export class TurnsService {
  constructor(database, limiter, clock) {
    this.database = database;
    this.limiter = limiter;
    this.clock = clock;
  }

  /** Stores the question with an empty reply, or nothing if a limit rejects it. */
  beginTurn(user, request) {
    const now = this.clock.now();
    const questionId = request.question.id ?? randomUUID();
    // A conversation takes its first question's id, which makes creation idempotent.
    const id = request.conversationId ?? questionId;
    const where = {id, userId: user.id};

    return this.database.transaction(async manager => {
      if (!request.conversationId) {
        await insertConversation(manager, {
          ...where,
          about: request.about,
          title: createTitle(request),
          createdAt: now,
          updatedAt: now,
        });
      }
      const conversation = await lockConversation(manager, where);
      if (!conversation) throw createTutorError('unknown_conversation');

      const exchanges = await loadRecentExchanges(manager, id);
      const retried = isRetry(request.question, exchanges.at(-1))
        ? exchanges.pop()
        : null;
      const {question, reply} = createExchange(exchanges.at(-1), {
        id: retried?.question.id ?? questionId,
        conversationId: id,
        text: request.question.text,
        createdAt: now,
      });
      if (!retried) await assertCanAppend(manager, question);

      const limit = retried?.question.counted ? RETRY_LIMIT : DAILY_LIMIT;
      await this.limiter.consume(limit, user, manager);
      await manager.save(Message, [question, reply]);
      await manager.update(
        Conversation,
        {id},
        {...NEXT_REVISION, updatedAt: now},
      );

      return {
        user,
        conversation: {...conversation, updatedAt: now},
        history: buildHistory(exchanges),
        question,
        reply,
        limit,
        previousReply: retried?.reply,
      };
    });
  }

  /** Stores `generated`. A retry that produced no text restores `previousReply`. */
  finishTurn({conversation: {id}, reply, previousReply}, generated) {
    const {text, status} =
      !generated.text && previousReply ? previousReply : generated;
    return this.database.transaction(async manager => {
      await lockConversation(manager, {id});
      const {affected} = await manager.update(Message, getMessageKey(reply), {
        text,
        status,
      });
      if (!affected) return;
      const preview = createPreview(text);
      await manager.update(Conversation, {id}, {...NEXT_REVISION, preview});
    });
  }

  async refundTurn({user, question, limit}) {
    if (limit === DAILY_LIMIT) {
      await this.database.manager.update(Message, getMessageKey(question), {
        counted: false,
      });
    }
    await this.limiter.refund(limit, user);
  }

  /** Undoes a turn whose `start` event the client never received. */
  revertTurn({conversation: {id}, question, reply, previousReply}) {
    return this.database.transaction(async manager => {
      await lockConversation(manager, {id});
      if (!(await manager.existsBy(Message, getMessageKey(reply)))) return;
      if (previousReply) {
        await manager.save(Message, previousReply);
      } else {
        await manager.delete(Message, {
          conversationId: id,
          id: In([question.id, reply.id]),
        });
      }
      if (await manager.existsBy(Message, {conversationId: id})) {
        await manager.update(Conversation, {id}, NEXT_REVISION);
      } else {
        await manager.delete(Conversation, {id});
      }
    });
  }
}
