import {describeSync} from './describeSync.js';

const NOW = new Date(2025, 2, 10, 14, 30).getTime();
const MORNING = new Date(2025, 2, 10, 9, 5).getTime();
const CALM = {waiting: 0, refused: 0, syncedAt: MORNING, error: null};

test.each([
  [{}, 'All synced', 'Last synced today at 9:05 am'],
  [{syncedAt: null}, 'Syncing…', 'Not synced on this device yet'],
  [
    {waiting: 3, error: {isNetwork: true}, syncedAt: new Date(2025, 2, 7, 8)},
    '3 changes waiting to sync',
    'Last synced on 7 Mar at 8:00 am. Syncs when connected.',
  ],
  [
    {error: {status: 500}},
    "Couldn't sync",
    'Last synced today at 9:05 am. Trying again soon.',
  ],
  [
    {waiting: 1, refused: 1},
    "1 change couldn't be synced",
    'Kept on this device. Last synced today at 9:05 am.',
  ],
])('%j reads "%s"', (status, title, detail) => {
  expect(describeSync({...CALM, ...status}, NOW)).toMatchObject({
    title,
    detail,
  });
});
