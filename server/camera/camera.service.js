import {Dependencies, Injectable} from '@nestjs/common';
import pLimit from 'p-limit';
import {DAY_MS} from '../../core/access/index.js';
import {MAX_SCANS_PER_DAY} from '../../core/validation/camera.js';
import {ApiError, LANGUAGE_MODEL, OCR} from '../common/index.js';
import {DictionaryService} from '../dictionary/dictionary.service.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {recognizeLines} from './recognizeLines.js';
import {ScansService} from './scans.service.js';
import {translateLines} from './translateLines.js';

export const SCAN_LIMIT = {
  name: 'camera-scans',
  max: MAX_SCANS_PER_DAY,
  windowMs: DAY_MS,
  code: 'daily_limit',
  message: `You've used today's ${MAX_SCANS_PER_DAY} scans.`,
};
// Failed and aborted scans are refunded but still use the OCR process.
export const ATTEMPT_LIMIT = {
  name: 'camera-attempts',
  max: 5 * MAX_SCANS_PER_DAY,
  windowMs: DAY_MS,
  code: 'daily_limit',
  message: "That's too many tries for today.",
};
export const MAX_QUEUED_IMAGES = 8;
const MODEL_TIMEOUT_MS = 10_000;
const LAYOUT_WORKER_URL = new URL('layout/worker.js', import.meta.url);

const createBusyError = () =>
  new ApiError(
    503,
    'busy',
    'Many photos are being read just now. Try again in a moment.',
    {retryAfter: 10},
  );

const throwIfDisconnected = signal => {
  if (signal.aborted) {
    throw new ApiError(499, 'cancelled', 'The client closed the connection.');
  }
};

@Injectable()
@Dependencies(OCR, LANGUAGE_MODEL, DictionaryService, RateLimiter, ScansService)
export class CameraService {
  constructor(ocr, model, dictionary, limiter, scans) {
    this.ocr = ocr;
    this.model = model;
    this.dictionary = dictionary;
    this.limiter = limiter;
    this.scans = scans;
    this.ocrQueue = pLimit(1);
  }

  /** `signal` aborts when the client disconnects. A failed or aborted scan is refunded. */
  async scanImage(user, imageBuffer, signal) {
    const {remaining} = await this.limiter.consume(SCAN_LIMIT, user);
    try {
      await this.limiter.consume(ATTEMPT_LIMIT, user);
      const scan = await this.createScan(user, imageBuffer, signal);
      return {...scan, remaining};
    } catch (error) {
      await this.limiter.refund(SCAN_LIMIT, user);
      throw error;
    }
  }

  async createScan(user, imageBuffer, signal) {
    const recognizedLines = await this.queueRecognition(imageBuffer, signal);
    const lines = await translateLines(recognizedLines, {
      dictionary: this.dictionary,
      model: this.model,
      signal,
      timeoutMs: MODEL_TIMEOUT_MS,
      userId: user.id,
    });
    throwIfDisconnected(signal);
    if (lines.length === 0) return {lines};
    const {id, createdAt} = await this.scans.saveScan(user, lines);
    return {
      id,
      createdAt,
      lines: lines.map((line, index) => ({
        ...line,
        outline: recognizedLines[index].outline,
      })),
    };
  }

  queueRecognition(imageBuffer, signal) {
    const {ocr, dictionary, ocrQueue} = this;
    if (ocrQueue.pendingCount >= MAX_QUEUED_IMAGES) throw createBusyError();
    return ocrQueue(() => {
      throwIfDisconnected(signal);
      return recognizeLines(imageBuffer, {
        ocr,
        layOutLines: boxes => dictionary.runTask(LAYOUT_WORKER_URL, boxes),
      });
    });
  }
}
