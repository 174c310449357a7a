import path from 'node:path';

import sharp from 'sharp';

import { postSchema } from '../../domain/posts.js';
import { POSTS, SOLD_POST_KEYS } from '../sample/posts.js';
import { REPORT_ROWS } from '../sample/reports.js';

const PICTURES_DIRECTORY = path.join(import.meta.dirname, '../sample/pictures');

// The drawings are 200 points wide, which gives 1,000 pixels.
const PICTURE_DPI = 360;

async function uploadPicture(services, owner, name) {
  const svgPath = path.join(PICTURES_DIRECTORY, `${name}.svg`);
  const png = await sharp(svgPath, { density: PICTURE_DPI }).png().toBuffer();
  const { url } = await services.uploads.create(owner, png);
  return url;
}

/** Resolves to the posts and comments by their sample key. */
export async function seedCommunity({ services, setAgeHours, getUser }) {
  const contentByKey = {};

  for (const sample of POSTS) {
    setAgeHours(sample.ageHours);
    const author = await getUser(sample.author);
    const uploads = sample.pictures.map((name) => uploadPicture(services, author, name));
    const input = postSchema.parse({
      board: sample.board,
      title: sample.title[author.language],
      body: sample.body[author.language],
      sourceLang: author.language,
      priceKrw: sample.priceKrw,
      photoUrls: await Promise.all(uploads),
    });
    const post = await services.posts.create(author, input);
    contentByKey[sample.key] = post;
    if (SOLD_POST_KEYS.includes(sample.key)) {
      await services.posts.update(author, post.id, { isSold: true });
    }

    for (const [index, comment] of sample.comments.entries()) {
      setAgeHours(sample.ageHours / (index + 2));
      const commenter = await getUser(comment.author);
      const body = comment.body[commenter.language];
      contentByKey[comment.key] = await services.comments.create(commenter, post.id, { body });
    }
  }
  return contentByKey;
}

export async function seedReports({ services, setAgeHours, getUser }, recordsByKey) {
  for (const [index, [targetType, targetKey, reporterKey, reason]] of REPORT_ROWS.entries()) {
    setAgeHours(REPORT_ROWS.length - index);
    const target = targetType === 'user' ? await getUser(targetKey) : recordsByKey[targetKey];
    const input = { targetType, targetId: target.id, reason };
    await services.reports.create(await getUser(reporterKey), input);
  }
}
