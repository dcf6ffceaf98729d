// The child process of localModel.js. It receives `{id, request}` and `{id, abort}`,
// and sends `{id, text}` until `{id, done}` or `{id, errorCode, errorMessage}`.
import {
  getLlama,
  LlamaChat,
  LlamaLogLevel,
  QwenChatWrapper,
} from 'node-llama-cpp';
import pLimit from 'p-limit';
import {ModelError} from './index.js';

// The values that Qwen recommends for non-thinking mode.
const SAMPLING = {topP: 0.8, topK: 20};

/** Automatic detection may choose a wrapper that leaves Qwen's thinking enabled. */
const selectChatWrapper = model => {
  const {general, tokenizer} = model.fileInfo.metadata;
  const hasThinkingMode =
    general.architecture.startsWith('qwen') &&
    tokenizer.chat_template?.includes('enable_thinking');
  return hasThinkingMode
    ? new QwenChatWrapper({thoughts: 'discourage'})
    : 'auto';
};

const [modelPath, contextSize, threadCount] = process.argv.slice(2);

const loadChat = async () => {
  const llama = await getLlama({
    build: 'never',
    logLevel: LlamaLogLevel.error,
    maxThreads: Number(threadCount),
  });
  const model = await llama.loadModel({modelPath});
  const context = await model.createContext({contextSize: Number(contextSize)});
  return new LlamaChat({
    contextSequence: context.getSequence(),
    chatWrapper: selectChatWrapper(model),
  });
};

const convertMessage = ({role, content}) =>
  role === 'assistant'
    ? {type: 'model', response: [content]}
    : {type: role, text: content};

/** LlamaChat would silently truncate a prompt that overflows the context. */
const assertFitsContext = (chat, chatHistory, maxTokens) => {
  const {contextText} = chat.chatWrapper.generateContextState({chatHistory});
  const promptTokens = contextText.tokenize(chat.model.tokenizer).length;
  const {contextSize} = chat.context;
  if (promptTokens + maxTokens > contextSize) {
    throw new ModelError(
      'too_long',
      `promptTokens=${promptTokens} + maxTokens=${maxTokens} exceeds contextSize=${contextSize}`,
    );
  }
};

const generateReply = async (chat, request, options) => {
  const {messages, maxTokens, temperature} = request;
  const chatHistory = [
    ...messages.map(convertMessage),
    {type: 'model', response: []},
  ];
  assertFitsContext(chat, chatHistory, maxTokens);
  await chat.generateResponse(chatHistory, {
    ...SAMPLING,
    maxTokens,
    temperature,
    ...options,
  });
};

/** The message of an unknown error is omitted, since it may quote user text. */
const serializeError = error =>
  error instanceof ModelError
    ? {errorCode: error.code, errorMessage: error.message}
    : {errorCode: 'failed', errorMessage: `llama.cpp threw ${error.name}`};

const chatPromise = loadChat().catch(error => {
  console.error(`Cannot load ${modelPath}: ${error.message}`);
  process.exit(1);
});
const controllersById = new Map();
// An aborted request finishes its token batch before the next request starts.
const runExclusively = pLimit(1);

const handleRequest = async (id, request) => {
  const controller = new AbortController();
  controllersById.set(id, controller);
  const options = {
    signal: controller.signal,
    onTextChunk: text => text && process.send({id, text}),
  };
  const chat = await chatPromise;
  try {
    await runExclusively(() => generateReply(chat, request, options));
    process.send({id, done: true});
  } catch (error) {
    process.send({id, ...serializeError(error)});
  } finally {
    controllersById.delete(id);
  }
};

process.on('message', ({id, request, abort}) => {
  if (abort) controllersById.get(id)?.abort();
  else handleRequest(id, request);
});
process.on('disconnect', () => process.exit());
