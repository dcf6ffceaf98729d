import {keepPreviousData} from '@tanstack/react-query';
import {
  listChineseTexts,
  parseReply,
} from '../../../../core/tutor/replyBlocks.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {Paragraph} from './Paragraph.js';
import {SentenceCard} from './SentenceCard.js';

const getSourceText = ({tokens}) => tokens.map(({text}) => text).join('');

/** Returns annotated sentences by text. Earlier results stay while more are loading. */
const useAnnotations = blocks => {
  const texts = [...new Set(blocks.flatMap(listChineseTexts))];
  const {data: sentences = []} = useDictionaryQuery('annotate', [texts], {
    enabled: texts.length > 0,
    placeholderData: keepPreviousData,
  });
  return new Map(
    sentences.map(sentence => [getSourceText(sentence), sentence]),
  );
};

export const ReplyBody = ({text, isStreaming}) => {
  const blocks = parseReply(text);
  // The last block is still growing, so it is annotated once it is complete.
  const sentencesByText = useAnnotations(
    isStreaming ? blocks.slice(0, -1) : blocks,
  );
  return blocks.map((block, index) =>
    block.kind === 'sentence' ? (
      <SentenceCard
        key={index}
        block={block}
        sentence={sentencesByText.get(block.text)}
      />
    ) : (
      <Paragraph
        key={index}
        block={block}
        sentencesByText={sentencesByText}
        hasCursor={isStreaming && index === blocks.length - 1}
      />
    ),
  );
};
