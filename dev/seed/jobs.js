import { randomUUID } from 'node:crypto';

import { addDays, getSeoulDate } from '../../domain/dates.js';
import { jobApplicationSchema } from '../../domain/job-applications.js';
import { jobSchema } from '../../domain/jobs.js';
import { getMinimumWageKrw } from '../../domain/minimum-wage.js';
import { APPLICATIONS } from '../sample/applications.js';
import { CLOSED_JOB_KEYS, JOBS } from '../sample/jobs.js';

// Applications arrive an hour apart, and all of them after the newest job.
const NEWEST_JOB_AGE_HOURS = APPLICATIONS.length + 1;
const JOB_INTERVAL_HOURS = 3;
const MESSAGE_INTERVAL_HOURS = 0.1;

/** Resolves to the jobs by their sample key, each with its `employer`. */
export async function seedJobs({ services, setAgeHours, getUser }) {
  const now = new Date();
  const jobsByKey = {};

  for (const [index, sample] of JOBS.entries()) {
    setAgeHours(NEWEST_JOB_AGE_HOURS + index * JOB_INTERVAL_HOURS);
    const employer = await getUser(sample.employer);
    const input = jobSchema.parse({
      ...sample.fields,
      title: sample.title[employer.language],
      description: sample.description[employer.language],
      schedule: sample.schedule[employer.language],
      hourlyPayKrw: getMinimumWageKrw(now) + sample.payAboveMinimumKrw,
      closesAt: addDays(getSeoulDate(now), 30 + (index % 5) * 7),
    });
    jobsByKey[sample.key] = { ...(await services.jobs.create(employer, input)), employer };
  }
  return jobsByKey;
}

async function advanceApplication({ applications }, { id, state, job, applicant }) {
  if (state === 'withdrawn') await applications.withdraw(applicant, id);
  else if (state === 'viewed') await applications.listForJob(job.employer, job.id, {});
  else if (state !== 'submitted') await applications.decide(job.employer, id, state);
}

export async function seedApplications({ services, setAgeHours, getUser }, jobsByKey) {
  for (const [index, sample] of APPLICATIONS.entries()) {
    const ageHours = APPLICATIONS.length - index;
    setAgeHours(ageHours);
    const job = jobsByKey[sample.job];
    const applicant = await getUser(sample.applicant);
    const input = jobApplicationSchema.parse({
      message: sample.message[applicant.language],
      sharePhone: index % 3 !== 2,
      phone: `010-5550-${2100 + index}`,
    });
    const { id, channelId } = await services.applications.apply(applicant, job.id, input);

    for (const [messageIndex, message] of sample.chat.entries()) {
      setAgeHours(ageHours - (messageIndex + 1) * MESSAGE_INTERVAL_HOURS);
      const sender = message.sender === 'employer' ? job.employer : applicant;
      const text = message.text[sender.language];
      await services.unreadMessages.markRead(sender, channelId);
      await services.messages.send(sender, { channelId, clientId: randomUUID(), text });
    }
    await advanceApplication(services, { id, state: sample.state, job, applicant });
  }

  for (const key of CLOSED_JOB_KEYS) {
    await services.jobs.close(jobsByKey[key].employer, jobsByKey[key].id);
  }
}
