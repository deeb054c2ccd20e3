import { codeSentTo } from '../mail';
import type { Phone } from './phone';

/** Asks for a code on the Sign-in screen, and gives the one that the mail brings. */
export async function askForCode(phone: Phone, email: string): Promise<string> {
  await phone.type('E-mail address', email);
  await phone.tap('Send code');
  await phone.see('Check your e-mail');
  return codeSentTo(email.trim().toLowerCase());
}

/** Makes an account through the screens. */
export async function signUp(phone: Phone, email: string, name: string): Promise<void> {
  await phone.type('Six-digit code', await askForCode(phone, email));
  await phone.type('Your name', name);
  await phone.tap('Continue');
}
