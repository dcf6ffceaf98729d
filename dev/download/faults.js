import {z} from 'zod';

/** What can be done to one request for the pack. */
export const faultSchema = z.union([
  // Once `afterBytes` of the body have passed: cut the connection, end the body
  // as if it were whole, fall silent, or flip one byte and go on.
  z.object({
    kind: z.enum(['reset', 'short', 'stall', 'corrupt']),
    afterBytes: z.int().min(0).default(0),
  }),
  z.object({
    kind: z.literal('status'),
    status: z.int().min(400).max(599),
    retryAfter: z.int().min(0).optional(),
  }),
  z.object({kind: z.enum(['portal', 'ignoreRange', 'wrongRange'])}),
]);

const PORTAL_PAGE =
  '<!doctype html><title>Wi-Fi</title><h1>Log in to use this network</h1>';

/** The request's headers as the server gets them. */
export const tamperWithRequest = (fault, headers) => {
  const {range = 'bytes=0-', ...others} = headers;
  if (fault?.kind === 'wrongRange') {
    const start = Number(/\d+/.exec(range));
    return {...others, range: `bytes=${start === 0 ? 1 : start - 1}-`};
  }
  return fault?.kind === 'ignoreRange' ? others : headers;
};

/** The reply that takes the place of the server's, if the fault has one. */
export const substituteFor = fault => {
  if (fault?.kind === 'portal') {
    return {
      status: 200,
      headers: {'content-type': 'text/html'},
      body: PORTAL_PAGE,
    };
  }
  if (fault?.kind === 'status') {
    const headers = fault.retryAfter ? {'retry-after': fault.retryAfter} : {};
    return {status: fault.status, headers, body: ''};
  }
  return null;
};
