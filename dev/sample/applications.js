import { HIRING_MESSAGES } from './text/hiring-messages.js';

const INTERVIEW_CHAT = [
  { sender: 'employer', text: HIRING_MESSAGES.inviteToInterview },
  { sender: 'applicant', text: HIRING_MESSAGES.confirmInterview },
  { sender: 'employer', text: HIRING_MESSAGES.bringCard },
];
const HIRED_CHAT = [...INTERVIEW_CHAT, { sender: 'employer', text: HIRING_MESSAGES.welcome }];
const QUESTION_CHAT = [{ sender: 'applicant', text: HIRING_MESSAGES.askAboutExams }];

// Oldest first, so Sita, who is Premium, applies to the barista post after it has filled.
// Columns: job, applicant, final state, message, chat.
const APPLICATION_ROWS = [
  ['sodam/dishwasher', 'aziz', 'accepted', 'hasPapers'],
  ['sodam/kitchenHelper', 'daniel', 'rejected', 'firstJob'],
  ['sodam/kitchenHelper', 'member', 'viewed', 'firstJob', INTERVIEW_CHAT],
  ['hwaro/grillServer', 'member', 'rejected', 'firstJob'],
  ['hwaro/grillServer', 'premium', 'rejected', 'hasPapers'],
  ['hwaro/grillServer', 'bao', 'accepted', 'hasPapers'],
  ['pearl/teaMaker', 'premium', 'withdrawn', 'cafeExperience'],
  ['pearl/teaMaker', 'xinyi', 'accepted', 'languageStudent'],
  ['forest/dessertHelper', 'premium', 'accepted', 'cafeExperience', HIRED_CHAT],
  ['menya/kitchenHelper', 'ren', 'accepted', 'hasPapers'],
  ['onda/weekendBarista', 'minhanh', 'accepted', 'cafeExperience', HIRED_CHAT],
  ['onda/weekendBarista', 'maria', 'accepted', 'hasPapers'],
  ['onda/weekendBarista', 'sita', 'submitted', 'cafeExperience'],
  ['sodam/eveningServer', 'wei', 'accepted', 'hasPapers', HIRED_CHAT],
  ['sodam/eveningServer', 'haruka', 'viewed', 'languageStudent'],
  ['sodam/eveningServer', 'premium', 'viewed', 'cafeExperience', INTERVIEW_CHAT],
  ['sodam/eveningServer', 'thu', 'submitted', 'firstJob', QUESTION_CHAT],
  ['hanok/touristHost', 'premium', 'submitted', 'languageStudent'],
  ['onda/cafeOpener', 'member', 'submitted', 'cafeExperience'],
];

export const APPLICATIONS = APPLICATION_ROWS.map(([job, applicant, state, message, chat = []]) => ({
  job,
  applicant,
  state,
  message: HIRING_MESSAGES[message],
  chat,
}));
