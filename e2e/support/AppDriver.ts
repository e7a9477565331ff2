import { expect, type Locator, type Page } from '@playwright/test';

import type { TextInput } from '@/domain/library/editText';
import type { RootStackParamList } from '@/routes';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

/** Drives the browser preview. Inside `page.evaluate`, the global `heartsay` holds the fakes. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install, which shows Welcome. */
  async launch(): Promise<void> {
    await this.page.goto('/?controls=off');
    await this.waitUntilReady();
  }

  /** Restarts the app on the Library. Storage and the state of the fakes are kept. */
  async restart(): Promise<void> {
    const previousStateKey = await this.page.evaluate(async () => {
      const { settings } = await heartsay.openStores();
      await settings.getState().updateSettings({ hasSeenWelcome: true });
      const key = heartsay.navigationRef.getRootState()?.key;
      heartsay.restartApp();
      return key;
    });
    await this.waitUntilReady(previousStateKey);
  }

  /** Loads the texts `demo-toast`, `demo-pitch` and `demo-poem`. */
  async loadDemoLibrary(): Promise<void> {
    await this.page.evaluate(() => heartsay.loadDemoLibrary());
    await this.restart();
  }

  /** Stores a text without the form, and returns its id. */
  async addText(overrides: Partial<TextInput>): Promise<string> {
    const text = await this.page.evaluate((input) => heartsay.addText(input), overrides);
    await this.restart();
    return text.id;
  }

  async openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params: RootStackParamList[Name],
  ): Promise<void> {
    const payload: object = { name, params };
    await this.page.evaluate((action) => heartsay.navigationRef.dispatch(action), {
      type: 'NAVIGATE',
      payload,
    });
  }

  getControl(role: ControlRole, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
    await this.getControl(role, name).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl('button', name);
  }

  /** Covered screens stay in the document, so only visible matches count. */
  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  private async waitUntilReady(previousStateKey?: string): Promise<void> {
    await this.page.waitForFunction(
      (previousKey) =>
        'heartsay' in globalThis &&
        heartsay.navigationRef.isReady() &&
        heartsay.navigationRef.getRootState()?.key !== previousKey,
      previousStateKey,
    );
  }
}
