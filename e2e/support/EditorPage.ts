import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import type { AppMessage, PageMessage } from '@/features/editor/domain/bridgeMessages';

import type { Account } from './Account';

export interface EditorOptions {
  mode?: 'live' | 'preview';
  /** Routes the socket through the test, which `disconnect` and the `loses` flags need. */
  canDisconnect?: boolean;
}

/** An editor page on its own, with this class in the role of the app. */
export class EditorPage {
  readonly messages: PageMessage[] = [];
  /** The file that the next `pickImage` message chooses. */
  pickedImage: { name: string; content: Uint8Array } | null = null;
  clipboardText = '';
  /** Drops co-editors' updates while the socket stays open, as a Redis restart does. */
  losesBroadcasts = false;
  /** Drops this editor's updates, which makes a co-editor's next edit concurrent with them. */
  losesOwnUpdates = false;
  private socketRoutes: WebSocketRoute[] = [];
  private outage = Promise.resolve();
  private endOutage = () => {};

  constructor(
    readonly page: Page,
    private readonly account: Account,
    private readonly nodeId: string,
  ) {}

  /** Resolves once the page shows the document or an error. */
  async open(language: string, { mode = 'live', canDisconnect }: EditorOptions = {}) {
    const { page, account } = this;
    await page.exposeFunction('postToTest', (text: string) => this.handleMessage(JSON.parse(text)));
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (t) => postToTest(t) }');
    if (canDisconnect) await page.routeWebSocket(/socket\.io/, (route) => this.routeSocket(route));
    await page.setExtraHTTPHeaders({ Authorization: `Bearer ${account.token}` });
    const sessionPath = `/nodes/${this.nodeId}/edit-session?mode=${mode}&language=${language}`;
    await page.goto((await account.request('POST', sessionPath)).url, { waitUntil: 'commit' });
    await page.setExtraHTTPHeaders({});
    await this.waitForMessage('ready');
  }

  async waitForMessage(type: PageMessage['type']) {
    const listTypes = () => this.messages.map((message) => message.type);
    await expect.poll(listTypes, { intervals: [10] }).toContain(type);
  }

  async waitForSaveState(state: 'saved' | 'saving' | 'reconnecting' | 'readOnly') {
    await expect(this.page.locator('[data-save-state]')).toHaveAttribute('data-save-state', state);
  }

  async sendMessage(message: AppMessage) {
    await this.page.evaluate((text) => window.postMessage(text), JSON.stringify(message));
  }

  async disconnect() {
    await expect.poll(() => this.socketRoutes.length).toBeGreaterThan(0);
    this.outage = new Promise((resolve) => (this.endOutage = resolve));
    await Promise.all(this.socketRoutes.splice(0).map((route) => route.close()));
    await this.waitForSaveState('reconnecting');
  }

  async reconnect() {
    this.endOutage();
    await expect(this.page.locator('[data-save-state=reconnecting]')).toBeHidden();
  }

  private async routeSocket(route: WebSocketRoute) {
    await this.outage;
    const serverRoute = route.connectToServer();
    route.onMessage((message) => {
      const isUpdate = /^42\/editor,\d+\["update"/.test(String(message));
      if (!isUpdate || !this.losesOwnUpdates) serverRoute.send(message);
    });
    serverRoute.onMessage((message) => {
      if (String(message).startsWith('40/editor')) this.socketRoutes.push(route, serverRoute);
      const isBroadcast = String(message).startsWith('42/editor,["update"');
      if (!isBroadcast || !this.losesBroadcasts) route.send(message);
    });
  }

  private async handleMessage(message: PageMessage) {
    this.messages.push(message);
    if (message.type === 'writeClipboard') this.clipboardText = message.text;
    if (message.type === 'pickImage') await this.uploadPickedImage(message.generationId);
    if (message.type === 'readClipboard') {
      await this.sendMessage({ type: 'clipboardRead', text: this.clipboardText });
    }
  }

  private async uploadPickedImage(generationId: string) {
    const file = this.pickedImage;
    const query = new URLSearchParams({
      generationId,
      name: file?.name ?? '',
    });
    const path = `/nodes/${this.nodeId}/document-images?${query}`;
    const image = file && (await this.account.request('POST', path, file.content));
    await this.sendMessage({ type: 'imagePicked', image });
  }
}
