export interface ScreenAwake {
  /** While true, the display neither dims nor locks by itself. */
  set(isKeptAwake: boolean): void;
}
