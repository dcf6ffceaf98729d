import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  StreamableFile,
  UseInterceptors,
} from '@nestjs/common';
import {summarizeWord} from '../../core/dictionary/word.js';
import {
  characterSchema,
  drawingSchema,
} from '../../core/validation/characters.js';
import {
  annotateSchema,
  audioSchema,
  entrySchema,
  hskWordsSchema,
  matchSchema,
  searchSchema,
  studyWordsSchema,
  wordsSchema,
} from '../../core/validation/search.js';
import {ApiError} from '../common/index.js';
import {UserQueueInterceptor} from '../limits/userQueue.js';
import {DictionaryService} from './dictionary.service.js';

@Controller('dict')
@UseInterceptors(new UserQueueInterceptor({concurrency: 1}))
@Dependencies(DictionaryService)
export class DictionaryController {
  constructor(dictionary) {
    this.dictionary = dictionary;
  }

  @Get('info')
  info() {
    return this.dictionary.info();
  }

  @Get('search')
  @Bind(Query({schema: searchSchema}))
  async search({q, view}) {
    const response = await this.dictionary.search(q);
    return view === 'full'
      ? response
      : {results: response.results.map(summarizeWord)};
  }

  @Get('entries/:id')
  @Bind(Param({schema: entrySchema}))
  async entry({id}) {
    const entry = await this.dictionary.entry(id);
    if (!entry) {
      throw new ApiError(
        404,
        'unknown_entry',
        'That word is not in the dictionary.',
      );
    }
    return entry;
  }

  @Post('words')
  @HttpCode(200)
  @Bind(Body({schema: wordsSchema}))
  async words({ids}) {
    return {words: await this.dictionary.words(ids)};
  }

  @Post('annotate')
  @HttpCode(200)
  @Bind(Body({schema: annotateSchema}))
  async annotate({texts}) {
    return {sentences: await this.dictionary.annotate(texts)};
  }

  @Post('match')
  @HttpCode(200)
  @Bind(Body({schema: matchSchema}))
  async match({headwords}) {
    return {matches: await this.dictionary.match(headwords)};
  }

  @Get('study-words')
  @Bind(Query({schema: studyWordsSchema}))
  async studyWords(options) {
    return {words: await this.dictionary.studyWords(options)};
  }

  @Get('hsk/:level')
  @Bind(Param({schema: hskWordsSchema}))
  async hskWords({level}) {
    return {words: await this.dictionary.hskWords(level)};
  }

  @Get('characters/:character')
  @Bind(Param({schema: characterSchema}))
  getCharacter({character}) {
    return this.dictionary.getCharacter(character);
  }

  @Post('recognize')
  @HttpCode(200)
  @Bind(Body({schema: drawingSchema}))
  async recognizeDrawing({strokes}) {
    return {characters: await this.dictionary.recognizeDrawing(strokes)};
  }

  @Get('audio')
  @Bind(Query({schema: audioSchema}))
  async audio({key}) {
    return new StreamableFile(await this.dictionary.audio(key), {
      type: 'audio/mpeg',
    });
  }

  /** For a long sentence, whose key would not fit in an address. */
  @Post('audio')
  @HttpCode(200)
  @Bind(Body({schema: audioSchema}))
  longAudio(body) {
    return this.audio(body);
  }
}
