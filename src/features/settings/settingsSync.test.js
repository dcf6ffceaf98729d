import {getSettings, patchSettings} from '../../services/api/settings.js';
import {changeSettings, useSettings} from '../../store/settings.js';
import {syncSettings} from './settingsSync.js';

jest.mock('../../services/api/settings.js');

beforeEach(() => {
  jest.resetAllMocks();
  useSettings.setState(useSettings.getInitialState(), true);
});

test("adopts the server's settings when no change is pending", async () => {
  getSettings.mockResolvedValue({script: 'traditional'});
  await syncSettings();
  expect(useSettings.getState().script).toBe('traditional');
});

test('sends only the changed settings', async () => {
  changeSettings({autoplay: true});
  await syncSettings();
  expect(patchSettings).toHaveBeenCalledWith({
    autoplay: true,
    ageMs: {autoplay: expect.any(Number)},
  });
});

test('keeps a change pending after a failed request', async () => {
  patchSettings.mockRejectedValue(new Error('offline'));
  changeSettings({autoplay: true});
  await expect(syncSettings()).rejects.toThrow('offline');
  expect(useSettings.getState().pendingChanges).toHaveProperty('autoplay');
});

test('keeps a change that was made during the request', async () => {
  patchSettings.mockResolvedValue({dailyNewGoal: 20});
  changeSettings({dailyNewGoal: 20});
  const request = syncSettings();
  changeSettings({dailyNewGoal: 21});
  await request;
  expect(useSettings.getState()).toMatchObject({
    dailyNewGoal: 21,
    pendingChanges: {dailyNewGoal: {}},
  });
});
