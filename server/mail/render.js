import { Eta } from 'eta';

const templates = new Eta({ views: import.meta.dirname, cache: true });

/**
 * Builds the argument of `mailer.send`, with a plain-text and an HTML part.
 * @param {object} content
 * @param {string} [content.code] Shown in large type under the message.
 * @param {{ label: string, url: string } | null} content.link
 */
export function renderMail({ to, language, subject, message, code, link, footer }) {
  const paragraphs = [message, code, link && `${link.label}: ${link.url}`, footer];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: templates.render('layout', { language, subject, message, code, link, footer }),
  };
}
