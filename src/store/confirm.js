import {create} from 'zustand';

export const useConfirm = create(() => ({question: null}));

export const answerConfirm = agreed => {
  useConfirm.getState().question?.resolve(agreed);
  useConfirm.setState({question: null});
};

/** Asks `{title, message, confirmTitle, cancelTitle?, danger?}`; resolves to the answer. */
export const confirm = question => {
  answerConfirm(false);
  return new Promise(resolve =>
    useConfirm.setState({question: {...question, resolve}}),
  );
};
