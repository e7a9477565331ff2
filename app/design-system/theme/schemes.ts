import type { ColorScheme } from './ColorRoles';
import { palette } from '../tokens/palette';

const { white, neutral, orange, green, yellow, red, blue, purple, lime } = palette;

const sharedRoles = {
  fill: {
    primary: orange[400],
    success: green[400],
    warning: yellow[400],
    danger: red[400],
    lime: lime[400],
    purple: purple[400],
    blue: blue[400],
  },
  switchTrack: neutral[500],
  switchThumb: white,
  scrim: palette.scrim,
};

const darkTile = { background: neutral[750], icon: white };

const dark: ColorScheme = {
  ...sharedRoles,
  surfaces: {
    page: { background: neutral[950], control: neutral[800] },
    card: { background: neutral[850], control: neutral[750] },
    sheet: { background: neutral[800], control: neutral[700] },
    capsule: { background: neutral[800], control: neutral[700] },
  },
  text: {
    primary: white,
    secondary: neutral[400],
    accent: orange[300],
    success: green[300],
    warning: yellow[300],
    danger: red[300],
    onFill: orange[900],
  },
  tile: { blue: darkTile, purple: darkTile, yellow: darkTile, green: darkTile, red: darkTile },
  field: { background: neutral[875], border: neutral[700] },
  accentTint: orange[850],
  hiddenWord: neutral[750],
  track: neutral[700],
};

const light: ColorScheme = {
  ...sharedRoles,
  surfaces: {
    page: { background: white, control: neutral[50] },
    card: { background: neutral[50], control: white },
    sheet: { background: neutral[50], control: white },
    capsule: { background: neutral[900], control: neutral[750] },
  },
  text: {
    primary: neutral[950],
    secondary: neutral[600],
    accent: orange[600],
    success: green[700],
    warning: yellow[700],
    danger: red[700],
    onFill: orange[900],
  },
  tile: {
    blue: { background: blue[100], icon: blue[800] },
    purple: { background: purple[100], icon: purple[800] },
    yellow: { background: yellow[100], icon: yellow[800] },
    green: { background: green[100], icon: green[800] },
    red: { background: red[100], icon: red[800] },
  },
  field: { background: white, border: neutral[200] },
  accentTint: orange[100],
  hiddenWord: neutral[100],
  track: neutral[150],
};

export const schemes = { dark, light };
export type SchemeName = keyof typeof schemes;
