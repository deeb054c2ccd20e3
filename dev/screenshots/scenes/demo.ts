import { seedDemo } from '../../seed/seed';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  /** The demo team of `npm run dev`. The README's picture is made of these. */
  async team(stage) {
    const { people } = await seedDemo(stage.server);
    await stage.signIn(people.sam);
    await stage.tap('Product');
    await stage.see('Weekly team update');
    await stage.shoot('demo-library');

    await stage.tap('Weekly team update');
    await stage.see('Play');
    await stage.shoot('demo-detail');

    await stage.tap('Comments');
    await stage.shoot('demo-comments');
    await stage.tap('Chapters');
    await stage.shoot('demo-chapters');

    await stage.tap('Details');
    await stage.tap('Move to folder');
    await stage.see('No folder');
    await stage.shoot('move-to-folder');
    await stage.tap('Back');

    await stage.tap('Edit');
    await stage.tap('Remove silences');
    await stage.see(/silence/);
    await stage.shoot('demo-editor');
  },
};
