import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('test-only-webhook-signing-secret').toString('base64')}`;

function parseDelivery(headers: IncomingHttpHeaders, rawBody: string) {
  const { type, data } = JSON.parse(rawBody);
  return { headers, rawBody, type, data };
}

type Delivery = ReturnType<typeof parseDelivery>;

export async function startWebhookReceiver() {
  const deliveries: Delivery[] = [];
  let getStatus: (delivery: Delivery) => number | Promise<number> = () => 204;

  const httpServer = createServer(async (request, response) => {
    const delivery = parseDelivery(request.headers, await text(request));
    deliveries.push(delivery);
    response.writeHead(await getStatus(delivery)).end();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function getEvents(type: string) {
    return deliveries.filter((delivery) => delivery.type === type).map(({ data }) => data);
  }

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    deliveries,
    getEvents,
    getPushes: (workerId: string) =>
      getEvents('push.requested')
        .filter((push) => push.workerId === workerId)
        .map((push) => push.payload),
    setResponder(responder: typeof getStatus) {
      getStatus = responder;
    },
    async close() {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}
