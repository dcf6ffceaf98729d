import {loadDictionary} from '../../dictionary/lookupWorker.js';
import {layOutLines} from './index.js';

export const runTask = async ({pack, input: boxes}) =>
  layOutLines(boxes, await loadDictionary(pack));
