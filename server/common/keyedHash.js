import {createHmac} from 'node:crypto';

export const createKeyedHash =
  secret =>
  (...texts) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(texts))
      .digest('base64url');
