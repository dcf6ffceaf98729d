import {once} from 'node:events';
import {request as httpRequest} from 'node:http';
import {substituteFor, tamperWithRequest} from './faults.js';
import {createLink} from './link.js';

const VIA = '1.1 cidou-fault-proxy';
const TRANSFERS_KEPT = 1000;

export const isPackRequest = ({method, originalUrl, url}) =>
  method === 'GET' && (originalUrl ?? url).startsWith('/dict/packs/');

export const hasPassedProxy = request => request.headers.via === VIA;

const corsHeadersOf = reply =>
  Object.fromEntries(
    Object.entries(reply.headers).filter(([name]) =>
      name.startsWith('access-control-'),
    ),
  );

/** Relays a body, with the transfer's fault at its byte. */
const relayBody = async (pieces, response, transfer) => {
  const send = async bytes => {
    transfer.sentBytes += bytes.length;
    await new Promise(resolve => response.write(bytes, resolve));
  };

  for await (const piece of pieces) {
    const {kind, afterBytes = Infinity} = transfer.fault ?? {};
    const place = afterBytes - transfer.sentBytes;
    if (place < 0 || place >= piece.length) {
      await send(piece);
      continue;
    }
    if (kind === 'corrupt') {
      piece[place] ^= 0xff;
      await send(piece);
      continue;
    }
    if (place > 0) await send(piece.subarray(0, place));
    if (kind === 'short') break;
    if (kind === 'reset') response.socket.resetAndDestroy();
    transfer.isStalled = kind === 'stall';
    return;
  }
  response.end();
};

/**
 * An HTTP proxy that slows and breaks requests for the pack, and passes all others
 * untouched. `transfers` lists them as `{range, fault, sentBytes, isStalled, isOpen}`.
 */
export const createFaultProxy = () => {
  const link = createLink();
  const waiting = [];
  const transfers = [];

  const beginTransfer = (request, response) => {
    const transfer = {
      range: request.headers.range,
      fault: waiting.shift(),
      sentBytes: 0,
      isStalled: false,
      isOpen: true,
    };
    response.on('close', () => (transfer.isOpen = false));
    transfers.push(transfer);
    transfers.splice(0, transfers.length - TRANSFERS_KEPT);
    return transfer;
  };

  const relay = async (request, response, {host, port}) => {
    const transfer = isPackRequest(request)
      ? beginTransfer(request, response)
      : null;
    const fault = transfer?.fault;
    const upstream = httpRequest({
      host,
      port,
      method: request.method,
      path: request.originalUrl ?? request.url,
      headers: {...tamperWithRequest(fault, request.headers), via: VIA},
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    const [reply] = await once(request.pipe(upstream), 'response');

    const substitute = substituteFor(fault);
    if (substitute) {
      response.writeHead(substitute.status, {
        ...corsHeadersOf(reply),
        ...substitute.headers,
      });
      response.end(substitute.body);
      return;
    }
    if (fault?.kind === 'short') delete reply.headers['content-length'];
    response.writeHead(reply.statusCode, reply.headers).flushHeaders();
    await relayBody(
      transfer ? link.carry(reply) : reply,
      response,
      transfer ?? {sentBytes: 0},
    );
  };

  return {
    link,
    transfers,
    /** Answers a request from the server at `{host, port}`. */
    handle: (request, response, server) =>
      relay(request, response, server).catch(() => response.destroy()),
    /** Each fault meets one of the next requests for the pack. */
    inject: (...faults) => waiting.push(...faults),
    /** Resets or corrupts what is being sent now, or else the next request. */
    strike: kind => {
      const open = transfers.filter(
        ({isOpen, isStalled}) => isOpen && !isStalled,
      );
      open.forEach(
        transfer => (transfer.fault = {kind, afterBytes: transfer.sentBytes}),
      );
      if (open.length === 0) waiting.push({kind, afterBytes: 0});
    },
    clear: () => {
      link.bytesPerSecond = null;
      waiting.length = 0;
      transfers.length = 0;
    },
  };
};
