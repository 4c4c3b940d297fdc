import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_ADDRESS, startListener } from './network';

export interface CapturedEmail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;

/** An SMTP server that keeps what it receives. */
export async function startSmtpSink() {
  const emails: CapturedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          emails.push({
            recipient: address,
            subject,
            text,
            html: html || '',
            receivedAt: new Date(),
          });
        }
        callback();
      }, callback);
    },
  });
  // A killed sender resets its connection, which would otherwise be an unhandled error.
  smtpServer.on('error', () => {});
  const { port, stop } = await startListener(smtpServer.server);

  return {
    port,
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    emails,
    findLatestEmail: (recipient: string) =>
      emails.findLast((email) => email.recipient === recipient.trim().toLowerCase()),
    stop,
  };
}
