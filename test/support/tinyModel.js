// A GGUF model with the Qwen3 architecture, a byte-level vocabulary and hand-set
// weights. Embeddings are one-hot and every transformer block is zero, so the
// output matrix is a lookup table from each token to the next.
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {encodeGguf} from './gguf.js';

/** The model's reply to any prompt. No UTF-8 byte may occur in it twice. */
export const TINY_MODEL_TEXT = 'Hǎo,中文𠮷!';

const EMBEDDING_LENGTH = 320;
const HEAD_LENGTH = 64;
const FEED_FORWARD_LENGTH = 256;
const TOKEN_TYPES = {normal: 1, control: 3, userDefined: 4};

const CHAT_TEMPLATE = [
  '{% for message in messages %}',
  "{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}",
  '{% endfor %}',
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}",
  "{% if enable_thinking is false %}{{ '<think>\\n\\n</think>\\n\\n' }}{% endif %}",
  '{% endif %}',
].join('');

/** Byte-level BPE spells each unprintable byte as a code point from U+0100. */
const createByteTokens = () => {
  let nextCodePoint = 0x100;
  return Array.from({length: 256}, (_, byte) => {
    const character = String.fromCodePoint(byte);
    const isPrintable = /[!-~¡-¬®-ÿ]/.test(character);
    return isPrintable ? character : String.fromCodePoint(nextCodePoint++);
  });
};

const BLANK_LINE = 'ĊĊ';
const END_OF_TURN = '<|im_end|>';
const CONTROL_TOKENS = ['<|endoftext|>', '<|im_start|>', END_OF_TURN];
const THINK_TOKENS = ['<think>', '</think>'];
const TOKENS = [
  ...createByteTokens(),
  BLANK_LINE,
  ...CONTROL_TOKENS,
  ...THINK_TOKENS,
];

const getTokenType = token => {
  if (CONTROL_TOKENS.includes(token)) return TOKEN_TYPES.control;
  if (THINK_TOKENS.includes(token)) return TOKEN_TYPES.userDefined;
  return TOKEN_TYPES.normal;
};

/**
 * The text follows the blank line after an empty `<think>` block, so a client that
 * fails to disable thinking receives an empty reply.
 */
const createNextTokenTable = isEndless => {
  const nextTokenIds = TOKENS.map(() => TOKENS.indexOf(END_OF_TURN));
  const bytes = Buffer.from(TINY_MODEL_TEXT);
  let tokenId = TOKENS.indexOf(BLANK_LINE);
  for (const byte of bytes) {
    nextTokenIds[tokenId] = byte;
    tokenId = byte;
  }
  if (isEndless) nextTokenIds[tokenId] = bytes[0];
  return nextTokenIds;
};

const createTensor = (name, shape, value = 0) => ({
  name: `${name}.weight`,
  shape,
  values: new Float32Array(shape.reduce((a, b) => a * b)).fill(value),
});

const BLOCK_SHAPES = {
  attn_norm: [EMBEDDING_LENGTH],
  attn_q: [EMBEDDING_LENGTH, HEAD_LENGTH],
  attn_k: [EMBEDDING_LENGTH, HEAD_LENGTH],
  attn_v: [EMBEDDING_LENGTH, HEAD_LENGTH],
  attn_q_norm: [HEAD_LENGTH],
  attn_k_norm: [HEAD_LENGTH],
  attn_output: [HEAD_LENGTH, EMBEDDING_LENGTH],
  ffn_norm: [EMBEDDING_LENGTH],
  ffn_gate: [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH],
  ffn_up: [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH],
  ffn_down: [FEED_FORWARD_LENGTH, EMBEDDING_LENGTH],
};

const createTensors = (blockCount, isEndless) => {
  const embedding = createTensor('token_embd', [
    EMBEDDING_LENGTH,
    TOKENS.length,
  ]);
  const output = createTensor('output', [EMBEDDING_LENGTH, TOKENS.length]);
  createNextTokenTable(isEndless).forEach((nextTokenId, tokenId) => {
    embedding.values[tokenId * EMBEDDING_LENGTH + tokenId] = 1;
    output.values[nextTokenId * EMBEDDING_LENGTH + tokenId] = 2;
  });

  const tensors = [
    embedding,
    output,
    createTensor('output_norm', [EMBEDDING_LENGTH], 1),
  ];
  for (let index = 0; index < blockCount; index++) {
    for (const [name, shape] of Object.entries(BLOCK_SHAPES)) {
      tensors.push(createTensor(`blk.${index}.${name}`, shape));
    }
  }
  return tensors;
};

const createMetadata = blockCount => [
  ['general.architecture', 'string', 'qwen3'],
  ['qwen3.block_count', 'uint32', blockCount],
  ['qwen3.context_length', 'uint32', 32_768],
  ['qwen3.embedding_length', 'uint32', EMBEDDING_LENGTH],
  ['qwen3.feed_forward_length', 'uint32', FEED_FORWARD_LENGTH],
  ['qwen3.attention.head_count', 'uint32', 1],
  ['qwen3.attention.head_count_kv', 'uint32', 1],
  ['qwen3.attention.key_length', 'uint32', HEAD_LENGTH],
  ['qwen3.attention.value_length', 'uint32', HEAD_LENGTH],
  ['qwen3.attention.layer_norm_rms_epsilon', 'float32', 1e-6],
  ['tokenizer.ggml.model', 'string', 'gpt2'],
  ['tokenizer.ggml.pre', 'string', 'qwen2'],
  ['tokenizer.ggml.tokens', 'string', TOKENS],
  ['tokenizer.ggml.token_type', 'int32', TOKENS.map(getTokenType)],
  ['tokenizer.ggml.merges', 'string', ['Ċ Ċ']],
  ['tokenizer.ggml.bos_token_id', 'uint32', TOKENS.indexOf('<|endoftext|>')],
  ['tokenizer.ggml.eos_token_id', 'uint32', TOKENS.indexOf(END_OF_TURN)],
  ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
];

/**
 * Writes tiny.gguf into a new temporary `modelDir`. With `isEndless` it repeats its
 * text until `maxTokens`. `blockCount` scales the CPU time per token.
 */
export const writeTinyModel = ({isEndless = false, blockCount = 1} = {}) => {
  const modelDir = mkdtempSync(join(tmpdir(), 'cidou-models-'));
  writeFileSync(
    join(modelDir, 'tiny.gguf'),
    encodeGguf(
      createMetadata(blockCount),
      createTensors(blockCount, isEndless),
    ),
  );
  return {modelDir, remove: () => rmSync(modelDir, {recursive: true})};
};
