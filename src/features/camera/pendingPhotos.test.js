import {File, Paths} from 'expo-file-system';
import {
  mountEmptyDisk,
  unmountDisk,
} from '../../../test/support/download/fakes/expo-file-system.js';
import {handIn} from '../../config/outside.js';
import {findCachedFile} from '../../platform/native/findCachedFile.js';
import {restorePendingPhotos, usePendingPhotos} from './pendingPhotos.js';

jest.mock('expo-file-system', () =>
  require('../../../test/support/download/fakes/expo-file-system.js'),
);

const SAVED_URI =
  'file:///old-container/Library/Caches/ImageManipulator/menu.jpg';

beforeEach(() => {
  mountEmptyDisk();
  handIn({platform: {findCachedFile}});
  usePendingPhotos.setState({photos: [{uri: SAVED_URI}]});
});

afterEach(() => unmountDisk());

test('updates the URI of a photo after the cache directory has moved', () => {
  const file = new File(Paths.cache, 'ImageManipulator', 'menu.jpg');
  file.create({intermediates: true});
  restorePendingPhotos();
  expect(usePendingPhotos.getState().photos).toEqual([{uri: file.uri}]);
});

test('drops a photo whose file was purged', () => {
  restorePendingPhotos();
  expect(usePendingPhotos.getState().photos).toEqual([]);
});
