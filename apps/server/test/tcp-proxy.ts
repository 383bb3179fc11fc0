import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards to the host and port of `targetUrl`, so that a test can cause an outage without stopping the target. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;

  const server = createServer((socket) => {
    if (!isOnline) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port) || defaultPort, hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOnline(value: boolean) {
    isOnline = value;
    if (!isOnline) for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` })
      .href,
    setOnline,
    async close() {
      setOnline(false);
      await once(server.close(), 'close');
    },
  };
}
