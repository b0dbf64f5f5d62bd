import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { z } from 'zod';

export const REFUSED_RECIPIENT = 'refused@example.com';

/** Starts an SMTP server on a loopback port, until the test file ends. */
export async function startSmtpServer() {
  const messageByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_RECIPIENT ? new Error(`Unknown recipient <${address}>`) : null);
    },
    onData(stream, session, callback) {
      text(stream).then(message => {
        for (const { address } of session.envelope.rcptTo) messageByRecipient.set(address, message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>(resolve => smtpServer.close(resolve)));

  const { port } = z.object({ port: z.number() }).parse(listener.address());
  return {
    url: `smtp://127.0.0.1:${port}`,
    getLatestCode: (recipient: string) =>
      messageByRecipient.get(recipient)?.match(/code is (\d{6})/)?.[1],
  };
}
