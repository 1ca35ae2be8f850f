import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { createServer as createTlsServer } from 'node:tls';

function serveConnection(socket, mock) {
  const sendReply = (reply) => socket.write(`${reply}\r\n`);
  let messageLines;
  function handleLine(line) {
    if (messageLines && line !== '.') return messageLines.push(line.replace(/^\./, ''));
    if (messageLines) mock.messages.push(messageLines.join('\n'));
    else mock.commands.push(line);
    messageLines = line === 'DATA' ? [] : undefined;
    sendReply(mock.replies[line.split(' ')[0]] ?? '250 OK');
  }
  createInterface({ input: socket, crlfDelay: Infinity })
    .on('line', handleLine)
    .on('error', () => socket.destroy());
  if (mock.greeting) sendReply(mock.greeting);
}

/**
 * An SMTP server, which uses TLS if `tlsOptions` are given.
 * A test may change `greeting`, and `replies`, which maps a command to its reply.
 */
export async function startSmtpMock(tlsOptions) {
  const server = tlsOptions ? createTlsServer(tlsOptions) : createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock = {
    environment: {
      SMTP_URL: `${tlsOptions ? 'smtps' : 'smtp'}://127.0.0.1:${server.address().port}`,
      MAIL_FROM: 'Hob & Hatch <orders@example.test>',
    },
    greeting: '220 localhost',
    replies: {
      EHLO: '250-localhost\r\n250 AUTH PLAIN',
      AUTH: '235 Authenticated',
      STARTTLS: '502 Not implemented',
      DATA: '354 Continue',
    },
    commands: [],
    messages: [],
    stop: () => once(server.close(), 'close'),
  };
  server.on(tlsOptions ? 'secureConnection' : 'connection', (socket) => serveConnection(socket, mock));
  return mock;
}
