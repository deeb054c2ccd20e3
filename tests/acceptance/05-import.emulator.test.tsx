import {
  aCreatorsPhone,
  aVideoFile,
  holdTransfers,
  importFrom,
} from '../../dev/testing/app/capture-steps';
import { visitLink } from '../../dev/testing/share-link';

test('check 5: importing from Files copies a link and shows the item as uploading', async () => {
  const phone = await aCreatorsPhone();
  const { clock, clipboard } = phone.ports;
  holdTransfers(phone, 10_000);

  await importFrom(phone, 'Files', [await aVideoFile('Sprint demo.mp4')]);

  await phone.see('Link copied');
  await phone.see('Upload of Sprint demo');
  expect(phone.view.getByRole('button', { name: /Sprint demo/ })).toHaveTextContent(/Uploading/);
  await clock.advance(10_000);
  expect((await visitLink(clipboard.text, { until: 'video' })).text).toContain('Sprint demo');
});
