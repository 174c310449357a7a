import { MailDev } from 'maildev';

const HOST = '127.0.0.1';

/** Starts an SMTP server with a web inbox. `onMail` receives `{ to, subject }` of each mail. */
export async function startInbox({ port, onMail }) {
  const maildev = new MailDev({ smtp: 0, ip: HOST, web: port, webIp: HOST, silent: true });
  const { smtp, api } = await maildev.start();
  smtp.on('new', ({ to, subject }) => onMail({ to: to[0].address, subject }));
  return {
    url: `http://${HOST}:${api.getAddress().port}`,
    smtpUrl: `smtp://${HOST}:${smtp.getAddress().port}`,
    stop: () => maildev.stop(),
  };
}
