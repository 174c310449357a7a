// Columns: target type, key of the target in the other sample files, reporter, reason.
export const REPORT_ROWS = [
  ['post', 'suspiciousOffer', 'daniel', 'scam'],
  ['post', 'suspiciousOffer', 'haruka', 'scam'],
  ['post', 'bankAccounts', 'jiwoo', 'illegal'],
  ['post', 'bankAccounts', 'wei', 'illegal'],
  ['post', 'bankAccounts', 'maria', 'scam'],
  ['comment', 'ansanRoom/loanSpam', 'bao', 'spam'],
  ['comment', 'ansanRoom/loanSpam', 'thu', 'spam'],
  ['comment', 'ansanRoom/loanSpam', 'aziz', 'scam'],
  ['user', 'bestdeal', 'jiwoo', 'scam'],
  ['job', 'dosirak/rider', 'ren', 'other'],
];
