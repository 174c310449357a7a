import { CODE_TTL_MINUTES } from './codes.js';
import { AppError } from '../../errors.js';
import { getText } from '../../locales/index.js';
import { renderMail } from '../../mail/render.js';
import { USER_COLUMNS } from '../account/schemas.js';

/** Sign-in by e-mailed code. `audience` is 'app', or 'admin' for operators only. */
export function createSignIn({
  db,
  settings,
  keys,
  mailer,
  rateLimits,
  sessions,
  signInCodes,
  getNow,
}) {
  function findOperator(email) {
    return db
      .selectFrom('users')
      .select([...USER_COLUMNS, 'suspendedAt'])
      .where('email', '=', email)
      .where('role', '=', 'operator')
      .executeTakeFirst();
  }

  function findOrCreateUser(email, language) {
    return db
      .insertInto('users')
      .values({ email, language, createdAt: getNow() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning([...USER_COLUMNS, 'suspendedAt'])
      .executeTakeFirstOrThrow();
  }

  function buildCodeMail({ email, code, language, audience }) {
    const link = {
      label: getText(language, 'mail.sign_in_link'),
      url: `${settings.appUrl}/code?${new URLSearchParams({ email, code })}`,
    };
    return renderMail({
      to: email,
      language,
      subject: getText(language, 'mail.sign_in_subject', { code }),
      message: getText(language, 'mail.sign_in_message', { minutes: CODE_TTL_MINUTES }),
      code,
      link: audience === 'app' ? link : null,
      footer: getText(language, 'mail.sign_in_footer'),
    });
  }

  return {
    /** The mail bypasses the job queue, which would have to store the code in plain text. */
    async requestCode({ email, language, ip, audience }) {
      await rateLimits.consume('signInCode', keys.hashValues('ip', ip));
      const { id, code } = await signInCodes.issue({ email, audience });
      if (audience === 'admin' && !(await findOperator(email))) return;

      try {
        await mailer.send(buildCodeMail({ email, code, language, audience }));
      } catch (cause) {
        await signInCodes.discard(id);
        throw new AppError('unavailable', { messageKey: 'mail_unavailable', cause });
      }
    },

    async verifyCode({ email, code, language, audience }) {
      const isCorrect = await signInCodes.redeem({ email, code, audience });
      if (!isCorrect) throw new AppError('code_invalid');

      const user =
        audience === 'admin' ? await findOperator(email) : await findOrCreateUser(email, language);
      if (!user) throw new AppError('code_invalid');
      if (user.suspendedAt) throw new AppError('account_suspended');
      return { token: await sessions.create(db, { userId: user.id, audience }), user };
    },
  };
}
