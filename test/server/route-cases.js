import {
  createEmployer,
  createMember,
  createOperator,
  generateEmail,
} from '../support/accounts.js';
import { buildPhotoForm } from '../support/client.js';
import * as records from '../support/records.js';

// Expected statuses for a stranger, another member, another employer, the owner and an operator.
const forAnyone = (status) => [status, status, status, status, status];
const forSignedIn = (status) => [401, status, status, status, status];
const forOwner = (status) => [401, 404, 404, status, 404];
const forMembers = (status) => [401, status, 403, status, 403];
const forEmployers = (status) => [401, 403, status, status, 403];
const FOR_OWNING_MEMBER = [401, 404, 403, 200, 403];
const FOR_OWNING_EMPLOYER = [401, 403, 404, 200, 403];

// Each set-up resolves to the request's path `params` and `body`, and to the `owner` if that is
// not the member it was given.
const withBody = (body) => async () => ({ body });
const withRecord = (create, body) => async (server, member) => ({
  params: await create(member),
  body,
});

async function withPhoto() {
  return { body: buildPhotoForm(await records.createImage().jpeg().toBuffer()) };
}

async function withEmployer(server) {
  return { owner: await createEmployer(server), body: records.buildJobInput() };
}

async function withOwnJob(server) {
  const { owner, body } = await withEmployer(server);
  return { owner, body, params: await records.createJob(owner) };
}

async function withOpenJob(server) {
  const { params } = await withOwnJob(server);
  return { params, body: { message: 'Hello', sharePhone: true, phone: '010-2345-6789' } };
}

async function withOwnApplication(server, member) {
  const { params: job, owner: employer } = await withOwnJob(server);
  return { employer, params: await records.createApplication(member, job) };
}

async function withApplicant(server, member) {
  const { employer, params } = await withOwnApplication(server, member);
  return { owner: employer, params };
}

async function withOwnChat(server, member) {
  const { params } = await withOwnApplication(server, member);
  return { params: { id: params.channelId } };
}

async function withApplicationText(server, member) {
  const { params } = await withOwnApplication(server, member);
  return { params: { type: 'application', id: params.id } };
}

async function withMessageText(server, member) {
  const { params } = await withOwnChat(server, member);
  const input = { channelId: params.id, clientId: 'a', text: 'Hello' };
  const { id } = await server.services.messages.send(member, input);
  return { params: { type: 'message', id } };
}

async function withShippedSim(server, member) {
  const application = await records.createSimApplication(member, { fulfilment: 'delivery' });
  await records.advanceSimApplication(server, await createOperator(server), application, 'shipped');
  return { params: application };
}

async function withOtherUser(server) {
  const { id } = await createMember(server);
  return {
    params: { userId: id },
    body: { userId: id, targetType: 'user', targetId: id, reason: 'spam' },
  };
}

const withOwnSim = withRecord(records.createSimApplication);
const withOwnEsim = withRecord(records.createEsimOrder);
const withOwnPost = withRecord(records.createPost, { body: 'Some more text' });
const withOwnComment = withRecord(async (member) =>
  records.createComment(member, await records.createPost(member)),
);
const withOwnUpload = withRecord(async (member) => ({
  id: (await records.uploadPhoto(member)).split('/').at(-1),
}));

/** Rows of [route, expected statuses, set-up]. */
export const API_CASES = [
  ['GET /health', forAnyone(200)],
  ['GET /config', forAnyone(200)],
  ['POST /auth/request', forAnyone(200), async () => ({ body: { email: generateEmail() } })],
  ['POST /auth/verify', forAnyone(401), withBody({ email: 'a@example.com', code: '000000' })],
  ['POST /auth/sign-out', forSignedIn(204)],

  ['GET /me', forSignedIn(200)],
  ['PATCH /me', forSignedIn(200), withBody({ language: 'ja' })],
  ['DELETE /me', [401, 204, 204, 204, 403]],
  ['GET /me/summary', forSignedIn(200)],
  ['GET /me/posts', forSignedIn(200)],
  ['GET /me/jobs', forEmployers(200), withEmployer],

  ['GET /sim/carriers', forSignedIn(200)],
  ['GET /sim/plans', forSignedIn(200)],
  ['GET /sim/plans/:id', forSignedIn(200), withRecord(() => ({ id: 'paid' }))],
  ['GET /sim/pickup-points', forSignedIn(200)],
  ['POST /sim/scan', forSignedIn(200), withPhoto],
  ['GET /sim/applications', forSignedIn(200)],
  [
    'POST /sim/applications',
    forSignedIn(201),
    withBody(records.buildSimInput({ fulfilment: 'airport' })),
  ],
  [
    'POST /sim/applications',
    forSignedIn(201),
    withBody(records.buildSimInput({ fulfilment: 'delivery' })),
  ],
  ['GET /sim/applications/:id', forOwner(200), withOwnSim],
  ['POST /sim/applications/:id/cancel', forOwner(200), withOwnSim],
  ['POST /sim/applications/:id/received', forOwner(200), withShippedSim],

  ['GET /areas', forSignedIn(200)],
  ['GET /jobs', forSignedIn(200)],
  ['POST /jobs', forEmployers(201), withEmployer],
  ['GET /jobs/:id', forSignedIn(200), withOwnJob],
  ['PATCH /jobs/:id', FOR_OWNING_EMPLOYER, withOwnJob],
  ['POST /jobs/:id/close', FOR_OWNING_EMPLOYER, withOwnJob],
  ['GET /jobs/:id/applications', FOR_OWNING_EMPLOYER, withOwnJob],
  ['POST /jobs/:id/applications', forMembers(201), withOpenJob],
  ['GET /applications', forSignedIn(200)],
  ['POST /applications/:id/accept', FOR_OWNING_EMPLOYER, withApplicant],
  ['POST /applications/:id/reject', FOR_OWNING_EMPLOYER, withApplicant],
  ['POST /applications/:id/withdraw', FOR_OWNING_MEMBER, withOwnApplication],

  ['GET /chats', forSignedIn(200)],
  ['GET /chats/:id', forOwner(200), withOwnChat],
  ['GET /chats/:id/messages', forOwner(200), withOwnChat],
  ['GET /translations/:type/:id', forOwner(200), withApplicationText],
  ['GET /translations/:type/:id', forOwner(200), withMessageText],
  ['POST /uploads', forSignedIn(201), withPhoto],
  ['GET /uploads/:id', forOwner(200), withOwnUpload],

  ['GET /posts', forSignedIn(200)],
  ['POST /posts', forSignedIn(201), withBody(records.buildPostInput({ board: 'trade' }))],
  ['GET /posts/:id', forSignedIn(200), withOwnPost],
  ['PATCH /posts/:id', forOwner(200), withOwnPost],
  ['DELETE /posts/:id', forOwner(204), withOwnPost],
  ['GET /posts/:id/comments', forSignedIn(200), withOwnPost],
  ['POST /posts/:id/comments', forSignedIn(201), withOwnPost],
  ['DELETE /comments/:id', forOwner(204), withOwnComment],
  ['POST /reports', forSignedIn(201), withOtherUser],
  ['GET /blocks', forSignedIn(200)],
  ['POST /blocks', forSignedIn(201), withOtherUser],
  ['DELETE /blocks/:userId', forSignedIn(204), withOtherUser],

  ['GET /esim/countries', forSignedIn(200)],
  ['GET /esim/packages', forSignedIn(200)],
  ['GET /esim/orders', forSignedIn(200)],
  [
    'POST /esim/orders',
    forSignedIn(201),
    withBody({ packageId: 'jp-5', expectedPriceKrw: 12_900 }),
  ],
  ['GET /esim/orders/:id', forOwner(200), withOwnEsim],
  ['POST /esim/orders/:id/installed', forOwner(200), withOwnEsim],
];

/** Routes outside the API that anyone may load. */
export const OPEN_PAGE_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /map',
  'GET /map/assets/*',
  'GET /admin/assets/*',
  'GET /admin/sign-in',
  'POST /admin/sign-in',
  'GET /admin/verify',
  'POST /admin/verify',
];

/** Routes that need an operator's admin session. */
export const OPERATOR_PAGE_ROUTES = [
  'GET /admin',
  'GET /admin/setup',
  'GET /admin/sim',
  'GET /admin/sim/:id',
  'POST /admin/sim/:id/move',
  'POST /admin/sim/:id/amend',
  'POST /admin/sim/:id/reveal',
  'GET /admin/arrivals',
  'GET /admin/reports',
  'POST /admin/reports',
  'GET /admin/uploads/:id',
  'GET /admin/suspensions',
  'POST /admin/suspensions/:id/lift',
  'GET /admin/payments',
  'GET /admin/esim-orders',
  ...['carriers', 'plans', 'pickup-points', 'esim-packages'].flatMap((name) => [
    `GET /admin/${name}`,
    `GET /admin/${name}/:id`,
    `POST /admin/${name}`,
  ]),
  'POST /admin/sign-out',
];
