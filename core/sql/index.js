export {createConnection} from './connection.js';
export {connectSync} from './connectSync.js';
