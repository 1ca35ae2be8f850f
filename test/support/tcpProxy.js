import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Starts a loopback proxy to `target`, a `{ host, port }`. `cutConnections` also refuses new ones until
 * `restoreConnections`. After `stallAfter(pattern)`, the first client data that matches is the last to be forwarded:
 * every connection then stays open and silent, as it does when a host loses its network.
 */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isCut = false;
  let stallPattern;
  let isStalled = false;
  const createFilter = ({ isFromClient }) =>
    async function* filterChunks(chunks) {
      for await (const chunk of chunks) {
        if (isStalled) continue;
        isStalled = isFromClient && Boolean(stallPattern?.test(chunk.toString('latin1')));
        yield chunk;
      }
    };
  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    const targetSocket = connect({ ...target, noDelay: true });
    const closeSockets = () => {
      sockets.delete(socket.destroy());
      targetSocket.destroy();
    };
    pipeline(socket, createFilter({ isFromClient: true }), targetSocket, closeSockets);
    pipeline(targetSocket, createFilter({ isFromClient: false }), socket, closeSockets);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    cutConnections() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restoreConnections: () => void (isCut = false),
    stallAfter: (pattern) => void (stallPattern = pattern),
    isStalled: () => isStalled,
    stop: () => once(server.close(), 'close'),
  };
}
