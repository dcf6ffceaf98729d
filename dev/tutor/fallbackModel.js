import {setTimeout as sleep} from 'node:timers/promises';
import {DictionaryService} from '../../server/dictionary/dictionary.service.js';
import {ModelError} from '../../server/language-model/index.js';
import {TUTOR_RULES} from '../../server/prompts/tutor.js';
import {composeReply} from './composeReply.js';
import {DISCLOSURE} from './content.js';
import {buildReplyContext} from './replyContext.js';

const CHUNK = /.{1,8}/gsu;

const extractSection = (content, tag) =>
  content.match(new RegExp(`<${tag}>\\n(.*)\\n</${tag}>`, 's'))?.[1];

/** Recovers the conversation from a tutor prompt, newest first. */
const parsePrompt = messages => {
  const [{content}, ...history] = messages.toReversed();
  const listContents = role =>
    history
      .filter(message => message.role === role)
      .map(message => message.content);
  return {
    about: extractSection(content, 'about'),
    questions: [extractSection(content, 'message'), ...listContents('user')],
    replies: listContents('assistant'),
  };
};

/** Creates a rule-based language model that accepts only the tutor's prompt. */
export const createFallbackModel = (settings, {chunkDelayMs = 12} = {}) => {
  const dictionary = new DictionaryService(settings);
  return {
    name: 'rule-based fallback',
    contextTokens: 32_768,

    async *stream({messages, signal}) {
      if (!messages[0].content.startsWith(TUTOR_RULES)) {
        throw new ModelError(
          'failed',
          'The fallback accepts only tutor prompts',
        );
      }
      const context = await buildReplyContext(
        dictionary,
        parsePrompt(messages),
      );
      const paragraphs = [...(await composeReply(context)), DISCLOSURE];
      for (const chunk of paragraphs
        .filter(Boolean)
        .join('\n\n')
        .match(CHUNK)) {
        await sleep(chunkDelayMs, null, {signal});
        yield chunk;
      }
    },

    onApplicationShutdown: () => dictionary.onApplicationShutdown(),
  };
};
