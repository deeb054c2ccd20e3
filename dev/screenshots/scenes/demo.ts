import { seedDemo } from '../../seed/seed';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async team(stage) {
    const { people } = await seedDemo(stage.server);
    await stage.signIn(people.sam);
    await stage.see('Weekly team update');
    await stage.page.locator('img').first().waitFor({ state: 'attached' });
    await stage.shoot('library');

    await stage.tap('Weekly team update');
    await stage.tap('Move to folder');
    await stage.see('No folder');
    await stage.shoot('move-to-folder');
  },
};
