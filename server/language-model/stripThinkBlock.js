const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** Returns '' while `text` is, or may become, an unclosed think block. */
const getTextAfterThinkBlock = text => {
  if (OPENING_TAG.startsWith(text)) return '';
  if (!text.startsWith(OPENING_TAG)) return text;
  const closingIndex = text.indexOf(CLOSING_TAG);
  if (closingIndex === -1) return '';
  return text.slice(closingIndex + CLOSING_TAG.length).trimStart();
};

/** Yields `chunks` without the leading `<think>` block that some models emit. */
export async function* stripThinkBlock(chunks) {
  let buffer = '';
  let hasReplyStarted = false;
  for await (const chunk of chunks) {
    if (hasReplyStarted) {
      yield chunk;
      continue;
    }
    buffer += chunk;
    const text = getTextAfterThinkBlock(buffer.trimStart());
    if (text) {
      hasReplyStarted = true;
      yield text;
    }
  }
}
