import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { JSONParsed } from 'hono/utils/types';

import type { Page } from '../../src/core/pagination.js';

const MAX_LIST_LENGTH = 200;

interface Problem {
  status: ContentfulStatusCode;
  code: string;
  detail: string;
}

/** Each method throws an HTTPException that describes the API's refusal. */
export interface ApiClient {
  sendRequest(method: string, path: string, body?: object): Promise<Response>;
  getJson<Result>(path: string): Promise<JSONParsed<Result>>;
  postJson<Result>(path: string, body: object): Promise<JSONParsed<Result>>;
  /** Returns the newest `limit` items. */
  listItems<Item>(path: string, limit?: number): Promise<JSONParsed<Item>[]>;
}

export function createApiClient(baseUrl: string, apiKey: string): ApiClient {
  async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      const { status, code, detail } = (await response.json()) as Problem;
      throw new HTTPException(status, { message: `${detail} (${code})` });
    }
    return response;
  }

  async function requestJson<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await sendRequest(method, path, body);
    return (await response.json()) as Body;
  }

  return {
    sendRequest,
    getJson: (path) => requestJson('GET', path),
    postJson: (path, body) => requestJson('POST', path, body),
    async listItems<Item>(path: string, limit = MAX_LIST_LENGTH) {
      const page = await requestJson<Page<JSONParsed<Item>>>('GET', `${path}?limit=${limit}`);
      return page.items;
    },
  };
}
