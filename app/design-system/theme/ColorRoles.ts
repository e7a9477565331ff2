export type TextColor =
  'primary' | 'secondary' | 'accent' | 'success' | 'warning' | 'danger' | 'onFill';

export type FillColor = 'primary' | 'success' | 'warning' | 'danger' | 'lime' | 'purple' | 'blue';

export type TileColor = 'blue' | 'purple' | 'yellow' | 'green' | 'red';

export type SurfaceName = 'page' | 'card' | 'sheet' | 'capsule' | 'primary';

/** The colours of one scheme, by role. A fill colour is never a text colour. */
export interface ColorScheme {
  /** For each neutral surface, its background and the fill of a control on it. */
  surfaces: Record<Exclude<SurfaceName, 'primary'>, { background: string; control: string }>;
  text: Record<TextColor, string>;
  /** Bright fills, which carry `text.onFill`. */
  fill: Record<FillColor, string>;
  tile: Record<TileColor, { background: string; icon: string }>;
  field: { background: string; border: string };
  /** The background of a highlighted word or a selected row. */
  accentTint: string;
  hiddenWord: string;
  /** The unfilled part of a ring, bar or slider. */
  track: string;
  switchTrack: string;
  switchThumb: string;
  scrim: string;
}

/** A scheme as resolved for the surface that a component is drawn on. */
export interface Colors extends Omit<ColorScheme, 'surfaces'> {
  background: string;
  control: string;
}
