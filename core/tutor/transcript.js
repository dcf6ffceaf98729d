/** Appends a question and its reply, replacing an earlier attempt at that question. */
export const appendExchange = (messages, [question, reply]) => {
  const attemptIndex = messages.findIndex(({id}) => id === question.id);
  const earlierMessages =
    attemptIndex === -1 ? messages : messages.slice(0, attemptIndex);
  return [...earlierMessages, question, reply];
};

/**
 * Returns `serverMessages`, except that the local copy of an unfinished reply is
 * kept when the device received at least as much text as the server stored.
 */
export const mergeMessages = (localMessages, serverMessages) => {
  const localById = new Map(
    localMessages.map(message => [message.id, message]),
  );
  return serverMessages.map(message => {
    const localMessage = localById.get(message.id);
    const isLocalPreferred =
      message.status === 'unfinished' &&
      localMessage?.text.length >= message.text.length;
    return isLocalPreferred ? localMessage : message;
  });
};
