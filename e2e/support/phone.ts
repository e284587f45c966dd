import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { DEVICE_STORAGE_KEY, type DeviceState } from '../../dev/preview/deviceState';
import { getSampleLink } from './samples';
import type { TestUser } from './users';

/** Operates the simulated phone around the app. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts a new installation of the app, signed in as `user` or else signed out. */
  async launchApp(user?: TestUser | null, deviceState: Partial<DeviceState> = {}): Promise<void> {
    const storedSession = user ? JSON.stringify({ token: user.token, userId: user.userId }) : null;
    const value = JSON.stringify({ state: { storedSession, ...deviceState }, version: 0 });
    const { origin } = new URL(String(process.env.E2E_PREVIEW_URL));
    await this.page.goto('about:blank');
    await this.page.context().setStorageState({
      cookies: [],
      origins: [{ origin, localStorage: [{ name: DEVICE_STORAGE_KEY, value }] }],
    });
    await this.restartApp();
  }

  /** A cold start that keeps the device's storage and state. */
  async restartApp(): Promise<void> {
    await this.page.goto('/phone.html');
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.device.getState());
  }

  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => window.device.setState(state), changes);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setState({ isOffline });
  }

  shareText(text: string): Promise<void> {
    return this.page.evaluate(sharedText => window.device.shareText(sharedText), text);
  }

  async shareSampleLink(name: string): Promise<void> {
    await this.shareText(await getSampleLink(name));
  }

  async shareImage(imagePath: string): Promise<void> {
    const image = {
      name: path.basename(imagePath),
      bytes: new Uint8Array(await readFile(imagePath)),
    };
    await this.page.evaluate(
      ({ name, bytes }) => window.device.shareImage(new File([bytes], name)),
      image,
    );
  }

  /** Presses `trigger` and selects `files` in the picker that it opens. */
  async pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  writeClipboard(text: string): Promise<void> {
    return this.page.evaluate(copiedText => navigator.clipboard.writeText(copiedText), text);
  }
}
