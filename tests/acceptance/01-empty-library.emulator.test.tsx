import { aPhone } from '../../dev/testing/app/phone';
import { signUp } from '../../dev/testing/app/sign-in-steps';
import { uniqueEmail } from '../../dev/testing/users';

test('check 1: a fresh install with no recordings shows the empty state and Record', async () => {
  const phone = await aPhone();

  await signUp(phone, uniqueEmail(), 'Sam Sample');

  expect(await phone.see('No recordings yet')).toBeOnTheScreen();
  expect(phone.view.getByRole('button', { name: 'Record' })).toBeEnabled();
});
