import { once } from 'node:events';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from '../support/server';

/** The connection between the browser and the real server. It can be cut or slowed, and it sees every request. */
export async function openNetwork(serverUrl: string) {
  const state = { blocks: (_path: string): boolean => false, modelBytesASecond: Infinity };
  const requests: { method: string; path: string; hasBody: boolean }[] = [];

  const proxy = await listen(async (request, response) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, hasBody: 'transfer-encoding' in headers || Number(headers['content-length']) > 0 });
    if (state.blocks(path)) return request.socket.destroy();
    try {
      const [answer] = (await once(httpRequest(serverUrl + path, { method, headers }).end(), 'response')) as [
        IncomingMessage,
      ];
      response.writeHead(answer.statusCode, answer.headers);
      for await (const chunk of answer) {
        response.write(chunk);
        if (path.endsWith('.onnx') && state.modelBytesASecond < Infinity)
          await sleep((1000 * chunk.length) / state.modelBytesASecond);
      }
      response.end();
    } catch {
      response.destroy();
    }
  });
  return Object.assign(state, proxy, { requests });
}

export type Network = Awaited<ReturnType<typeof openNetwork>>;
