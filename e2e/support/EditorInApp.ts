import { expect, type Page } from '@playwright/test';

/** The text editor inside the app, in German or English. */
export class EditorInApp {
  readonly frame;
  readonly text;
  readonly editButton;

  constructor(private readonly page: Page) {
    this.frame = page.frameLocator('iframe[title=Editor]');
    this.text = this.frame.locator('.ProseMirror');
    this.editButton = page.getByRole('button', { name: /^(Edit|Bearbeiten)$/ });
  }

  static async open(page: Page, fileName: string): Promise<EditorInApp> {
    const editor = new EditorInApp(page);
    await page.getByText(fileName).tap();
    await editor.editButton.tap();
    await expect(editor.text).toBeVisible();
    return editor;
  }

  async typeText(text: string) {
    await this.text.tap();
    await this.page.keyboard.type(text);
  }

  async close() {
    await this.frame.getByRole('button', { name: /^(Back|Zurück)$/ }).tap();
    await expect(this.editButton).toBeVisible();
  }

  /** Resolves once the app has handled every message that the page has posted so far. */
  async waitForAppMessages() {
    await this.page.evaluate(
      () =>
        new Promise<void>((resolve) => {
          addEventListener('message', (event) => event.source === window && resolve());
          postMessage('');
        }),
    );
  }
}
