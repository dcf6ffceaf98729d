// An exchange is a `{question, reply}` pair of messages at adjacent positions.
import {randomUUID} from 'node:crypto';
import {MESSAGES_PER_REQUEST} from '../../core/validation/tutor.js';
import {Message} from './tutor.entities.js';

/** Returns the exchanges of the last MESSAGES_PER_REQUEST messages, oldest first. */
export const loadRecentExchanges = async (manager, conversationId) => {
  const newestFirst = await manager.find(Message, {
    where: {conversationId},
    order: {position: 'DESC'},
    take: MESSAGES_PER_REQUEST,
  });
  const exchanges = [];
  for (let index = 0; index < newestFirst.length; index += 2) {
    exchanges.unshift({
      question: newestFirst[index + 1],
      reply: newestFirst[index],
    });
  }
  return exchanges;
};

/** A question without an id is a retry only if the last reply is incomplete. */
export const isRetry = ({id, text}, lastExchange) => {
  if (text !== lastExchange?.question.text) return false;
  if (id) return id === lastExchange.question.id;
  return lastExchange.reply.status !== 'complete';
};

/** Creates a question from `fields` and its empty reply, after `previousExchange`. */
export const createExchange = (previousExchange, fields) => {
  const position = previousExchange ? previousExchange.reply.position + 1 : 0;
  return {
    question: {
      ...fields,
      position,
      role: 'user',
      status: 'complete',
      counted: true,
    },
    reply: {
      ...fields,
      // Each attempt has its own id, so an earlier attempt cannot overwrite it.
      id: randomUUID(),
      position: position + 1,
      role: 'tutor',
      text: '',
      status: 'unfinished',
      counted: false,
    },
  };
};
