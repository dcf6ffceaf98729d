import {act, renderHook} from '@testing-library/react-native';
import {newCard} from '../../../../core/scheduler/index.js';
import {saveStudy} from '../../../services/study/index.js';
import {hideToast, useToast} from '../../../store/toast.js';
import {useSessionMoves} from './useSessionMoves.js';

jest.mock('../../../services/study/index.js', () => ({saveStudy: jest.fn()}));

const QUESTIONS = [1, 2, 3].map(id => ({
  card: newCard({id}, 0),
  mode: 'reading',
}));

const renderSession = () => {
  const {result} = renderHook(() => useSessionMoves(QUESTIONS));
  return {
    gradeCard: () => result.current.moves.answer('good', 1000),
    getCurrentEntryId: () => result.current.session.queue[0].card.entryId,
  };
};

/** Leaves the next save pending, and returns the function that rejects it. */
const stubPendingSave = () => {
  let rejectSave;
  const pendingSave = new Promise((resolve, reject) => {
    rejectSave = reject;
  });
  saveStudy.mockReturnValueOnce(pendingSave);
  return async () => rejectSave(new Error('SQLITE_FULL'));
};

beforeEach(() => {
  saveStudy.mockReset();
  hideToast();
});

test('a double tap saves one grade', async () => {
  const {gradeCard} = renderSession();
  await act(() => Promise.all([gradeCard(), gradeCard()]));
  expect(saveStudy).toHaveBeenCalledTimes(1);
});

test('the next card is shown while the save is pending', async () => {
  stubPendingSave();
  const {gradeCard, getCurrentEntryId} = renderSession();
  await act(gradeCard);
  expect(getCurrentEntryId()).toBe(2);
});

test('a failed save shows its card again', async () => {
  const rejectSave = stubPendingSave();
  const {gradeCard, getCurrentEntryId} = renderSession();
  await act(gradeCard);
  await act(rejectSave);
  expect(getCurrentEntryId()).toBe(1);
});

test('a failed save shows an error toast', async () => {
  const rejectSave = stubPendingSave();
  await act(renderSession().gradeCard);
  await act(rejectSave);
  expect(useToast.getState().toast.message).toMatch(/Couldn't save/);
});

test('a grade queued behind a failed save is not applied', async () => {
  const rejectSave = stubPendingSave();
  const {gradeCard} = renderSession();
  await act(gradeCard);
  await act(() => Promise.all([gradeCard(), rejectSave()]));
  expect(saveStudy).toHaveBeenCalledTimes(1);
});
