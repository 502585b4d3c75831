import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A loopback TCP proxy that can fail as a network does. `getTarget` returns `net.connect` options. */
export async function startTcpProxy(getTarget) {
  const sockets = new Set();
  let mode = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', chunk => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'silent') source.pause();
  }

  const listener = createServer(client => {
    if (mode === 'refusing') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(getTarget());
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: listener.address().port,
    destroyConnections,
    /** Ends every connection, and resets each new one. */
    startRefusing() {
      mode = 'refusing';
      destroyConnections();
    },
    /** Keeps connections open and accepts new ones, but passes no data. */
    startSilence() {
      mode = 'silent';
      for (const socket of sockets) socket.pause();
    },
    resumeForwarding() {
      mode = 'forwarding';
      for (const socket of sockets) socket.resume();
    },
    async stop() {
      destroyConnections();
      await once(listener.close(), 'close');
    },
  };
}
