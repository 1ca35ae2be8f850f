/** A server process that sends itself STOP_SIGNAL at STOP_POINT, 'beforeCharge' or 'afterCharge'. */
import { once } from 'node:events';
import { serveParentProcess } from '../../support/serverProcess.js';

const { STOP_SIGNAL, STOP_POINT } = process.env;

async function sendSignalAt(stopPoint) {
  if (stopPoint !== STOP_POINT) return;
  process.kill(process.pid, STOP_SIGNAL);
  await once(process, 'SIGTERM');
}

await serveParentProcess(({ card }) => {
  const { createPayment } = card;
  card.createPayment = async (request) => {
    await sendSignalAt('beforeCharge');
    const payment = await createPayment(request);
    await sendSignalAt('afterCharge');
    return payment;
  };
});
