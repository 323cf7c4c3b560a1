import { expect } from '@playwright/test';

import { API_URL } from './addresses';

export interface RemoteNode {
  id: string;
  name: string;
  scanState: string;
  currentVersionId: string | null;
}

interface RemoteUser {
  id: string;
  displayName: string;
  rootNodeId: string;
  schoolIds: string[];
}

const POLL_OPTIONS = { intervals: [25, 50, 100, 200] };

/** A signed-in person who calls the API directly, to arrange and to verify a test. */
export class Account {
  private constructor(
    readonly code: string,
    readonly token: string,
    readonly user: RemoteUser,
  ) {}

  static async signIn(code: string): Promise<Account> {
    const grant = { code, codeVerifier: code, nonce: code, redirectUri: 'ranzen://auth/callback' };
    const { token, user } = await (await sendRequest('POST', '/auth/callback', grant)).json();
    return new Account(code, token, user);
  }

  /** Sends JSON or raw bytes, returns the parsed response, and throws on an error status. */
  async request(method: string, path: string, body?: object) {
    const response = await sendRequest(method, path, body, this.token);
    return response.status === 204 ? null : response.json();
  }

  async listItems(path: string) {
    return (await this.request('GET', path)).items;
  }

  createFolder(name: string, parentId?: string): Promise<RemoteNode> {
    return this.request('POST', '/nodes', { kind: 'folder', name, parentId });
  }

  async createDocument(documentType: string, name: string, parentId?: string) {
    const body = { kind: 'officeDoc', documentType, name, parentId };
    return this.waitForScan((await this.request('POST', '/nodes', body)).id);
  }

  async uploadFile(name: string, content: Uint8Array | string, parentId = this.user.rootNodeId) {
    const query = new URLSearchParams({ name, parentId });
    const node = await this.request('POST', `/uploads?${query}`, Buffer.from(content));
    return this.waitForScan(node.id);
  }

  async waitForScan(nodeId: string): Promise<RemoteNode> {
    const getNode = () => this.request('GET', `/nodes/${nodeId}`);
    await expect.poll(async () => (await getNode()).scanState, POLL_OPTIONS).not.toBe('pending');
    return getNode();
  }

  async downloadFile(nodeId: string): Promise<Buffer> {
    const response = await sendRequest('GET', `/nodes/${nodeId}/content`, undefined, this.token);
    return Buffer.from(await response.arrayBuffer());
  }

  shareNode(nodeId: string, grantee: Account, permission: 'view' | 'comment' | 'edit') {
    const body = { granteeType: 'user', granteeId: grantee.user.id, permission };
    return this.request('POST', `/nodes/${nodeId}/shares`, body);
  }
}

async function sendRequest(method: string, path: string, body?: object, token?: string) {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      // A kept-alive connection can be closed by the server just as it is reused.
      Connection: 'close',
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isBinary ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}
