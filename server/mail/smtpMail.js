import {createTransport} from 'nodemailer';

// A learner is waiting for the reply, so nodemailer's minutes are too long.
const TIMEOUT_MS = 10_000;

export const createSmtpMail = ({smtpUrl, mailFrom}) => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: ({to, subject, text}) =>
      transport.sendMail({from: mailFrom, to: {address: to}, subject, text}),
  };
};
