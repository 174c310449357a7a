import { createMember } from '../../support/accounts.js';
import { createApplication, createJob } from '../../support/records.js';

export async function hireNewMember(server, employer, job) {
  const application = await createApplication(
    await createMember(server, { displayName: 'Wei' }),
    job,
  );
  await employer.post(`/applications/${application.id}/accept`);
}

export async function createFullJob(server, employer) {
  const job = await createJob(employer, { slots: 2 });
  await hireNewMember(server, employer, job);
  await hireNewMember(server, employer, job);
  return job;
}

export async function submitJobApplication(app, message = 'I am free every weekend.') {
  await app.tap(/^Apply/);
  await app.fill('Message to the employer', message);
  await app.tapInSheet(/^Apply/);
}
