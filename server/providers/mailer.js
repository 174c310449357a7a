import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} Mailer
 * @property {(mail: { to: string, subject: string, text: string, html: string }) => Promise<void>} send
 * @property {() => void} close
 */

/** @returns {Mailer} */
export function createSmtpMailer({ smtpUrl, mailFrom, supportEmail }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom, replyTo: supportEmail },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
