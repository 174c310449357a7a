import { JOBS } from './jobs.js';
import { POSTS } from './posts.js';
import { COMMENTS } from './text/comments.js';
import { HIRING_MESSAGES } from './text/hiring-messages.js';

/** Every translatable sample text, each as an object keyed by language. */
export const PHRASES = [
  ...JOBS.flatMap((job) => [job.title, job.description, job.schedule]),
  ...POSTS.flatMap((post) => [post.title, post.body]),
  ...Object.values(COMMENTS),
  ...Object.values(HIRING_MESSAGES),
];
