import { once } from 'node:events';
import type { Server } from 'node:net';
import { z } from 'zod';

/** Returns the host and port. The server does not keep the process alive. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`;
}
