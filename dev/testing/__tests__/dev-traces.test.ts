import { join } from 'node:path';
import { ROOT } from '../../paths';
import { devTracesIn } from '../dev-traces';

test.each(['sam@example.test', 'demo-showfinch', '127.0.0.1:9099', 'localhost:5001'])(
  '%s in a bundle is found',
  (trace) => {
    expect(devTracesIn(`connect("${trace}")`, [])).toEqual([trace]);
  },
);

test("a stand-in among a bundle's sources is found", () => {
  const standIn = join(ROOT, 'dev/FakePush.ts');

  expect(devTracesIn('', [join(ROOT, 'apps/mobile/index.js'), standIn])).toEqual([standIn]);
});
