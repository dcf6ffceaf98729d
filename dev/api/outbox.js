const KEPT = 1000;

/** Stands in for both mail and SMS. `messages` is newest first. */
export const createOutbox = () => {
  const messages = [];
  return {
    messages,
    send: async ({to, text}) => {
      messages.unshift({to, text});
      messages.splice(KEPT);
    },
  };
};
