import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on the loopback interface. It can be read like the mailer double. */
export async function startSmtpInbox() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ ...(await simpleParser(stream)), to: envelope.rcptTo[0].address });
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getMailsTo: (email) => mails.filter(({ to }) => to === email),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
