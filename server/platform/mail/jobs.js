const sendEmailJob = {
  name: 'send-email',
  isEnabled: ({ providers }) => Boolean(providers.mailSender),
  run: ({ providers }, message) => providers.mailSender.sendMail(message),
};

export const mailJobs = [sendEmailJob];

/** Queues a plain-text email, which is sent only if `transaction` commits. */
export function enqueueEmail({ jobQueue }, transaction, { to, subject, text }) {
  return jobQueue.enqueueJob(transaction, sendEmailJob.name, { to, subject, text });
}
