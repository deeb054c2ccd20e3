import type { Caller } from '../core/caller';

/** Someone who holds a link, with whatever they bring to be let in. */
export interface Visitor {
  caller: Caller | null;
  /** Their network address, which tells the signed-out apart. */
  address: string;
  /** The address of the proxy that reported theirs, if one did. */
  gateway?: string;
  password?: string;
  /** From an earlier `Admission`. */
  unlock?: string;
}
