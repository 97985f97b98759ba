import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestSmtpServer {
  url: string;
  port: number;
  receivedEmails: ParsedMail[];
  stop(): Promise<void>;
}

/** `refusalCodes` maps a recipient's address to the SMTP reply code that refuses it. */
export async function startSmtpServer(
  requestedPort = 0,
  refusalCodes: Record<string, number> = {},
): Promise<TestSmtpServer> {
  const receivedEmails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodes[address];
      callback(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : undefined);
    },
    onData(stream, _session, callback) {
      simpleParser(stream).then((email) => {
        receivedEmails.push(email);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    receivedEmails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
