import type { Server } from '@showfinch/functions/src/core/server';
import type { Locator, Page } from 'playwright-core';
import { originOf } from '../addresses';
import { currentBackend } from '../backend/backend';
import type {} from '../preview/remote-control';
import { saveAtEachSize } from './sizes';

type Name = string | RegExp;

const TAPPABLE = ['button', 'tab', 'radio', 'checkbox'] as const;

/** A scene is one visit to the preview, on a phone of its own, that takes pictures on its way. */
export type Scenes = Record<string, (stage: Stage) => Promise<void>>;

export class Stage {
  constructor(
    readonly page: Page,
    readonly server: Server,
  ) {}

  async signIn({ uid }: { uid: string }): Promise<void> {
    const token = await this.server.auth.createCustomToken(uid);
    await this.page.evaluate((customToken) => window.preview.signIn(customToken), token);
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate((link) => window.preview.ports.links.open(link), url);
  }

  /** Taps the control with this label or text. An open dialog or sheet comes last in the page. */
  async tap(name: Name): Promise<void> {
    const has = this.page.getByText(name, { exact: true });
    const controls = TAPPABLE.flatMap((role) => [
      this.page.getByRole(role, { name, exact: true }),
      this.page.getByRole(role).filter({ has }),
    ]);
    await controls
      .reduce((all, control) => all.or(control))
      .last()
      .click();
  }

  async type(label: Name, text: string): Promise<void> {
    const fields = this.page.locator('input:visible, textarea:visible');
    await this.labelled(label).and(fields).last().fill(text);
  }

  async see(text: Name): Promise<void> {
    const matches = this.page.getByText(text, { exact: true }).or(this.labelled(text));
    await matches.filter({ visible: true }).first().waitFor();
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  /** From now on the service gives no answer, which leaves screens loading. */
  async stall(service: 'firestore' | 'functions'): Promise<void> {
    await this.page.route(`${originOf(currentBackend(), service)}/**`, () => undefined);
  }

  /** Starts the app again with nothing cached and Firestore silent, so that no list has come. */
  async relaunchUnanswered(): Promise<void> {
    await this.stall('firestore');
    await this.page.evaluate(() => {
      const cached = Object.keys(localStorage).filter((key) => key.startsWith('cache/'));
      cached.forEach((key) => localStorage.removeItem(key));
    });
    await this.page.reload();
  }

  /** From now on every callable fails as a crashed one does. */
  async breakFunctions(): Promise<void> {
    await this.page.route(`${originOf(currentBackend(), 'functions')}/**`, (route) =>
      route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }

  /** Ends `goOffline`, `stall` and `breakFunctions`. */
  async mend(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().setOffline(false);
  }

  shoot(name: string): Promise<void> {
    return saveAtEachSize(this.page, name);
  }

  private labelled(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true });
  }
}
