import {Global, Module} from '@nestjs/common';
import {DictionaryController} from './dictionary.controller.js';
import {DictionaryService} from './dictionary.service.js';

@Global()
@Module({
  controllers: [DictionaryController],
  providers: [DictionaryService],
  exports: [DictionaryService],
})
export class DictionaryModule {}
