export {createOcr as createDevOcr} from '../server/camera/createOcr.js';
