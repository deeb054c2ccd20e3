import { fireEvent } from '@testing-library/react-native';
import type { TestUser } from '../users';
import { waitFor } from '../wait-for';
import { aPhone, type Phone } from './phone';

/** Waits until the phone's player has loaded its video. */
export async function videoLoaded({ ports }: Phone): Promise<void> {
  await waitFor(() => ports.video.current()?.isLoaded, { what: 'the video to load' });
}

/** A phone on which the user has opened a link. */
export async function aPhoneAt(link: string, user: TestUser): Promise<Phone> {
  const phone = await aPhone(user);
  phone.ports.links.open(link);
  return phone;
}

/** A phone on which the user has opened a link, and its video has loaded. */
export async function aPhoneWatching(link: string, user: TestUser): Promise<Phone> {
  const phone = await aPhoneAt(link, user);
  await phone.see('Position');
  await videoLoaded(phone);
  return phone;
}

export function detailLink(recordingId: string): string {
  return `showfinch://recording/${recordingId}`;
}

/** Moves a slider as a screen reader does: up for a positive count, down for a negative one. */
export async function adjust(phone: Phone, label: string, steps: number): Promise<void> {
  const slider = await phone.see(label);
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(steps); step++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent });
  }
}
