import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

// The "@" checks that the password in SMTP_URL is percent-decoded.
const PASSWORD = 'p@ss';

export const REJECTED_RECIPIENT = 'rejected@example.com';

/** Starts an SMTP server on a free loopback port. `messages` is newest first. */
export const startSmtpServer = async () => {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, _, callback) =>
      password === PASSWORD
        ? callback(null, {user: username})
        : callback(new Error('Invalid password')),
    onRcptTo: ({address}, _, callback) =>
      address === REJECTED_RECIPIENT
        ? callback(new Error(`Unknown recipient ${address}`))
        : callback(),
    onData: async (stream, _, callback) => {
      const {from, to, text} = await simpleParser(stream);
      messages.unshift({from: from.value[0].address, to: to.text, text});
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const {port} = server.server.address();
  return {
    url: `smtp://cidou:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    messages,
    close: () => server.close(),
  };
};
