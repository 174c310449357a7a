import { createEmployer, createMember } from '../support/accounts.js';
import { createApplication, createJob } from '../support/records.js';
import { connectSocket } from '../support/sockets.js';

/** Adds a socket to `account`, whose `send` writes to the channel and resolves to the ack. */
export async function joinChat(server, account, channelId) {
  const connection = await connectSocket(server, account);
  const send = (text, overrides) => connection.sendMessage({ channelId, text, ...overrides });
  return { ...account, ...connection, send };
}

/** Connects a Vietnamese-speaking applicant and a Korean-speaking employer to a new chat. */
export async function openChat(server, employerServer = server) {
  const member = await createMember(server, { language: 'vi' });
  const employer = await createEmployer(server, { language: 'ko' });
  const { channelId } = await createApplication(member, await createJob(employer));
  return {
    channelId,
    path: `/chats/${channelId}`,
    applicant: await joinChat(server, member, channelId),
    employer: await joinChat(employerServer, employer, channelId),
  };
}
