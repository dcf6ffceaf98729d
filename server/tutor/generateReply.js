import {buildTutorPrompt} from '../prompts/tutor.js';
import {findReferences} from './references.js';

const MAX_REPLY_TOKENS = 700;
const TEMPERATURE = 0.4;

// Token counts are estimates, so a rejected prompt is retried with a smaller budget.
const BUDGET_FRACTIONS = [1, 0.5, 0];

/** Yields the reply to `turn`, which is `{profile, about, history, question}`. */
export async function* generateReply(
  {model, dictionary},
  turn,
  requestOptions,
) {
  const questions = [...turn.history, turn]
    .map(({question}) => question)
    .reverse();
  const references = await findReferences(dictionary, questions, turn.about);

  for (const fraction of BUDGET_FRACTIONS) {
    const tokenBudget = (model.contextTokens - MAX_REPLY_TOKENS) * fraction;
    try {
      yield* model.stream({
        messages: buildTutorPrompt({...turn, references}, tokenBudget),
        maxTokens: MAX_REPLY_TOKENS,
        temperature: TEMPERATURE,
        ...requestOptions,
      });
      return;
    } catch (error) {
      if (error.code !== 'too_long' || fraction === 0) throw error;
    }
  }
}
