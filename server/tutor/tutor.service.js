import {Dependencies, Injectable, Logger} from '@nestjs/common';
import {stripControlCharacters} from '../../core/validation/text.js';
import {describeError, LANGUAGE_MODEL} from '../common/index.js';
import {DictionaryService} from '../dictionary/dictionary.service.js';
import {ModelError} from '../language-model/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {createUserQueue} from '../limits/userQueue.js';
import {createTutorError} from './errors.js';
import {createEventStream} from './eventStream.js';
import {generateReply} from './generateReply.js';
import {LearnerProfileService} from './learnerProfile.service.js';
import {DAILY_LIMIT} from './limits.js';
import {TurnsService} from './turns.service.js';
import {serializeMessage} from './tutor.entities.js';

const API_CODE_BY_MODEL_CODE = {
  busy: 'tutor_busy',
  too_long: 'too_long',
  failed: 'tutor_failed',
};

@Injectable()
@Dependencies(
  LANGUAGE_MODEL,
  DictionaryService,
  TurnsService,
  LearnerProfileService,
  RateLimiter,
)
export class TutorService {
  logger = new Logger('Tutor');
  activeTurns = new Set();
  // A user's parallel turns would each hold a connection while awaiting the quota's row lock.
  runQueued = createUserQueue({concurrency: 1});

  constructor(model, dictionary, turns, profiles, limiter) {
    this.model = model;
    this.dictionary = dictionary;
    this.turns = turns;
    this.profiles = profiles;
    this.limiter = limiter;
  }

  async getStatus(user) {
    const quota = await this.limiter.peek(DAILY_LIMIT, user);
    return {available: this.model !== null, ...quota};
  }

  /** An error is an HTTP status before the stream opens, and an event afterwards. */
  async sendReply(user, request, response) {
    if (!this.model) throw createTutorError('no_model');
    const turn = await this.runQueued(user.id, () =>
      this.prepareTurn(user, request),
    );
    const stream = createEventStream(response, {
      conversationId: turn.conversation.id,
      conversation: turn.conversation,
      messages: [turn.question, turn.reply].map(serializeMessage),
    });
    const controller = new AbortController();
    const signal = AbortSignal.any([stream.signal, controller.signal]);
    const completion = this.runTurn({...turn, signal}, stream);
    const activeTurn = {controller, completion};
    this.activeTurns.add(activeTurn);
    await completion.finally(() => this.activeTurns.delete(activeTurn));
    response.end();
  }

  async prepareTurn(user, request) {
    const profile = await this.profiles.getProfile(user, request.script);
    const turn = await this.turns.beginTurn(user, request);
    return {...turn, profile};
  }

  /** Fails active replies while the database can still store and refund them. */
  async beforeApplicationShutdown() {
    const activeTurns = [...this.activeTurns];
    for (const {controller} of activeTurns) {
      controller.abort(new ModelError('failed', 'Aborted by server shutdown'));
    }
    await Promise.allSettled(activeTurns.map(({completion}) => completion));
  }

  async runTurn(turn, stream) {
    const {error, ...reply} = await this.streamDeltas(turn, stream);
    stream.stopTimers();

    if (!stream.isOpen()) {
      await this.turns.refundTurn(turn);
      await this.turns.revertTurn(turn);
      if (error) throw error;
      return;
    }
    await this.turns.finishTurn(turn, reply);
    if (error) {
      await this.turns.refundTurn(turn);
      stream.sendEvent('error', error.getResponse());
    } else {
      stream.sendEvent('done', await this.getStatus(turn.user));
    }
  }

  /** Returns the reply's `{text, status}`, with an `error` if generation failed. */
  async streamDeltas(turn, stream) {
    const {user, conversation, history, question, profile, signal} = turn;
    let text = '';
    try {
      const chunks = generateReply(
        {model: this.model, dictionary: this.dictionary},
        {profile, history, about: conversation.about, question: question.text},
        {signal, userId: user.id},
      );
      for await (const chunk of chunks) {
        text += chunk;
        stream.sendEvent('delta', {text: chunk});
      }
      if (!text.trim()) throw new ModelError('failed', 'The reply is empty');
      return {text: stripControlCharacters(text), status: 'complete'};
    } catch (error) {
      text = stripControlCharacters(text);
      if (stream.signal.aborted) return {text, status: 'stopped'};
      return {text, status: 'unfinished', error: this.reportError(error)};
    }
  }

  /** Logs `error`, and returns the ApiError for the client. */
  reportError(error) {
    if (error instanceof ModelError) {
      this.logger.warn(error.message);
      return createTutorError(API_CODE_BY_MODEL_CODE[error.code]);
    }
    this.logger.error(describeError(error));
    return createTutorError('tutor_failed');
  }
}
