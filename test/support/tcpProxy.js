import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback proxy to `target`, a `{ host, port }`. `cutConnections` also refuses new ones until `restoreConnections`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isCut = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    cutConnections() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restoreConnections: () => void (isCut = false),
    stop: () => once(server.close(), 'close'),
  };
}
