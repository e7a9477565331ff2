/** The screen stays on while at least one tag is active. */
export interface KeepAwake {
  activate: (tag: string) => void;
  deactivate: (tag: string) => void;
}
