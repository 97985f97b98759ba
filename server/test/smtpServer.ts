import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestSmtpServer {
  url: string;
  port: number;
  receivedEmails: ParsedMail[];
  /** Of the connections that carried a message. */
  connectionIds: Set<string>;
  stop(): Promise<void>;
}

export interface SmtpBehavior {
  /** Maps a recipient's address to the reply that refuses it, such as `550 5.1.1 No such user`. */
  recipientRefusals?: Record<string, string>;
  /** The reply that refuses every message after its content was sent. */
  dataRefusal?: string;
  /** Awaited between storing a message and acknowledging it. */
  beforeAcknowledgement?: () => Promise<unknown>;
  /** Makes the client wait for each reply before it sends the next command. */
  isPipeliningDisabled?: boolean;
}

function createRefusal(reply: string): Error {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

export async function startSmtpServer(
  requestedPort = 0,
  {
    recipientRefusals = {},
    dataRefusal,
    beforeAcknowledgement,
    isPipeliningDisabled,
  }: SmtpBehavior = {},
): Promise<TestSmtpServer> {
  const receivedEmails: ParsedMail[] = [];
  const connectionIds = new Set<string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    hidePIPELINING: isPipeliningDisabled,
    onRcptTo({ address }, _session, callback) {
      const reply = recipientRefusals[address];
      callback(reply ? createRefusal(reply) : undefined);
    },
    onData(stream, session, callback) {
      connectionIds.add(session.id);
      simpleParser(stream).then(async (email) => {
        if (dataRefusal) {
          callback(createRefusal(dataRefusal));
          return;
        }
        receivedEmails.push(email);
        await beforeAcknowledgement?.();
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
    connectionIds,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
