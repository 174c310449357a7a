/** Implements the mail interface in memory. While `isDown` is set, sending fails. */
export function createMailerDouble() {
  const mails = [];
  const mailer = {
    isDown: false,
    getMailsTo: (email) => mails.filter(({ to }) => to === email),
    async send(mail) {
      if (mailer.isDown) throw new Error(`451 <${mail.to}>: try again later`);
      mails.push(mail);
    },
    close() {},
  };
  return mailer;
}
