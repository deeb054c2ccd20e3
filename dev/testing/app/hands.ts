import { fireEvent, within, type RenderResult } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { waitFor } from '../wait-for';

type Name = string | RegExp;
export type Queries = ReturnType<typeof within>;
type Element = RenderResult['root'];

const TAPPABLE = /^(button|tab|radio|checkbox|link|menuitem)$/;
const TIMEOUT_MS = 45_000;

/** Uses the screens as a person does. Each method waits until what it needs is there. */
export abstract class Hands {
  abstract get view(): Queries;

  /** What is in front: an open dialog or sheet, or else the focused screen. */
  get front(): Queries {
    const modal = this.view.UNSAFE_queryAllByType(Modal).at(-1);
    return modal ? within(modal) : this.view;
  }

  /** Taps the enabled control with this label or text. */
  async tap(name: Name): Promise<void> {
    const find = (): Element[] => this.front.queryAllByRole(TAPPABLE, { name, disabled: false });
    fireEvent.press(await this.until(`a control "${name}"`, () => find()[0]));
  }

  async type(label: Name, text: string): Promise<void> {
    const find = (): Element | undefined =>
      this.front.queryAllByLabelText(label).find(({ props }) => props.onChangeText);
    const field = await this.until(`a field "${label}"`, find);
    fireEvent(field, 'focus');
    fireEvent.changeText(field, text);
  }

  /** Waits for a text or a label, and fails the test if it never shows. */
  see(text: Name, timeoutMs?: number): Promise<Element> {
    return this.until(`"${text}"`, () => this.find(text), timeoutMs);
  }

  async seeNo(text: Name, timeoutMs?: number): Promise<void> {
    await this.until(`"${text}" to go`, () => !this.find(text), timeoutMs);
  }

  /** Every text on screen, in reading order. */
  get texts(): string[] {
    return this.view.queryAllByText(/./).map(textOf);
  }

  private find(text: Name): Element | undefined {
    return this.view.queryAllByText(text)[0] ?? this.view.queryAllByLabelText(text)[0];
  }

  private until<Value>(
    what: string,
    ask: () => Value | undefined | false,
    timeoutMs = TIMEOUT_MS,
  ): Promise<Value> {
    return waitFor<Value>(ask, { what, timeoutMs }).catch(({ message }: Error) => {
      throw new Error(`${message}. The screen shows: ${this.texts.join(' | ')}`);
    });
  }
}

function textOf(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(textOf).join('');
}
