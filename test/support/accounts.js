import { randomUUID } from 'node:crypto';

import { createClient, expectStatus } from './client.js';
import { addOperator } from '../../server/features/account/operators.js';

export function generateEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the code in the newest sign-in mail to `email`, if there is one. */
export function findSignInCode(server, email) {
  const codes = server.mailer.getMailsTo(email).map(({ subject }) => /\d{6}/.exec(subject)?.[0]);
  return codes.findLast(Boolean);
}

export async function requestSignInCode(server, email) {
  await expectStatus(200, createClient(server).post('/auth/request', { email }));
  return findSignInCode(server, email);
}

/** Signs in by e-mailed code. Returns an account: the user's fields and a signed-in client. */
export async function signIn(server, email = generateEmail()) {
  const code = await requestSignInCode(server, email);
  const verification = createClient(server).post('/auth/verify', { email, code });
  const { token, user } = await expectStatus(200, verification);
  return { ...user, ...createClient(server, token) };
}

async function createAccount(server, { email, ...profile }) {
  const account = await signIn(server, email);
  const user = await expectStatus(200, account.patch('/me', { language: 'en', ...profile }));
  return { ...account, ...user };
}

/** `profile` may hold email, displayName and language. */
export function createMember(server, profile) {
  return createAccount(server, { role: 'member', displayName: 'Linh', ...profile });
}

export function createEmployer(server, profile) {
  return createAccount(server, { role: 'employer', displayName: 'Minjun', ...profile });
}

/** Skips the SIM application that a real member needs. */
export async function createPremiumMember(server, profile) {
  const member = await createMember(server, profile);
  const premiumSince = new Date().toISOString();
  await server.db.updateTable('users').set({ premiumSince }).where('id', '=', member.id).execute();
  return { ...member, isPremium: true, premiumSince };
}

/** The result can be passed to services as their `operator`. Its token is for the API only. */
export async function createOperator(server, email = generateEmail()) {
  await addOperator(server.db, email);
  return signIn(server, email);
}
