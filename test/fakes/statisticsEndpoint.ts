import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ReceivedRequest {
  method: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StatisticsEndpoint {
  url: string;
  requests: ReceivedRequest[];
  /** Resolves with the first request once its body has arrived. */
  firstRequest: Promise<ReceivedRequest>;
  close(): Promise<void>;
}

/** Listens on a free loopback port. With `statusCode` null, the endpoint never responds. */
export async function startStatisticsEndpoint(
  statusCode: number | null = 204,
): Promise<StatisticsEndpoint> {
  const requests: ReceivedRequest[] = [];
  const server = createServer();
  const firstRequest = new Promise<ReceivedRequest>((resolve) => {
    server.on('request', async (request, response) => {
      const received = {
        method: request.method,
        headers: request.headers,
        body: await text(request),
      };
      requests.push(received);
      resolve(received);
      if (statusCode !== null) response.writeHead(statusCode).end();
    });
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/statistics`,
    requests,
    firstRequest,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
