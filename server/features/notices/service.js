import { sql } from 'kysely';

import { runAfterCommit } from '../../db/transaction.js';
import { getText, hasText } from '../../locales/index.js';
import { redactText } from '../../logger.js';
import { renderMail } from '../../mail/render.js';

/**
 * Tells users about changes. A notice's `type` is a key under `notices` in the locales; the types
 * that also have a key under `subjects` go by e-mail as well. Nothing is sent unless `trx` commits.
 */
export function createNotices({ db, settings, mailer, realtime }) {
  function emitAfterCommit(trx, userId, notice) {
    runAfterCommit(trx, () => realtime.emitToUser(userId, 'notice', notice));
  }

  async function queueMail(trx, userId, type, variables = {}) {
    const { id } = await trx
      .insertInto('noticeMails')
      .values({ userId, type, variables })
      .returning('id')
      .executeTakeFirstOrThrow();
    await sql`select graphile_worker.add_job('send_notice_mail', ${{ id }}::json)`.execute(trx);
  }

  function buildNoticeMail({ email, language, type, variables }) {
    return renderMail({
      to: email,
      language,
      subject: getText(language, `subjects.${type}`),
      message: getText(language, `notices.${type}`, variables),
      link: { label: getText(language, 'mail.notice_link'), url: `${settings.appUrl}/` },
      footer: getText(language, 'mail.notice_footer', { supportEmail: settings.supportEmail }),
    });
  }

  async function sendQueuedMail({ id }) {
    const notice = await db
      .selectFrom('noticeMails')
      .innerJoin('users', 'users.id', 'noticeMails.userId')
      .select(['email', 'language', 'type', 'variables'])
      .where('noticeMails.id', '=', id)
      .executeTakeFirst();
    // The recipient has deleted their account.
    if (!notice) return;

    await mailer.send(buildNoticeMail(notice)).catch((error) => {
      // The queue stores the error message, and SMTP errors quote the recipient.
      throw new Error(`Sending notice mail failed: ${redactText(error.message)}`);
    });
    await db.deleteFrom('noticeMails').where('id', '=', id).execute();
  }

  return {
    tasks: { send_notice_mail: sendQueuedMail },
    queueMail,

    /** Does nothing when `userId` is null or the account no longer exists. */
    async send(trx, userId, type, variables) {
      const user = await trx
        .selectFrom('users')
        .select('language')
        .where('id', '=', userId)
        .forKeyShare()
        .executeTakeFirst();
      if (!user) return;

      const message = getText(user.language, `notices.${type}`, variables);
      emitAfterCommit(trx, userId, { type, message });
      if (hasText(`subjects.${type}`)) await queueMail(trx, userId, type, variables);
    },

    /** Makes the user's open apps refetch, without a toast. */
    sendRefresh(trx, userId) {
      emitAfterCommit(trx, userId, { type: 'refresh', message: null });
    },
  };
}
