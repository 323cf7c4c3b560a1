import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getBox(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error(`locator=${target} is not visible`);
  return box;
}

export async function getCenter(target: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags and pinches, which Playwright's own touchscreen lacks. */
export class Touchscreen {
  private session?: CDPSession;
  private fingers: Point[] = [];

  constructor(private readonly page: Page) {}

  async pressFingers(...fingers: Point[]) {
    await this.dispatchEvent('touchStart', fingers);
  }

  /** `offsets` has one entry for each finger. */
  async moveFingers(offsets: Point[], stepCount = 4) {
    for (let step = 0; step < stepCount; step++) {
      const fingers = this.fingers.map(({ x, y }, index) => ({
        x: x + offsets[index].x / stepCount,
        y: y + offsets[index].y / stepCount,
      }));
      await this.dispatchEvent('touchMove', fingers);
    }
  }

  async liftFingers() {
    await this.dispatchEvent('touchEnd', []);
  }

  async dragElement(target: Locator, offset: Point, stepCount?: number) {
    await this.pressFingers(await getCenter(target));
    await this.moveFingers([offset], stepCount);
    await this.liftFingers();
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    this.fingers = fingers;
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: fingers });
  }
}
