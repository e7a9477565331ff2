import type { Colors, SurfaceName } from './ColorRoles';
import { type SchemeName, schemes } from './schemes';
import { palette } from '../tokens/palette';

export function resolveColors(schemeName: SchemeName, surfaceName: SurfaceName): Colors {
  const scheme = schemes[schemeName];
  switch (surfaceName) {
    case 'primary':
      // On orange the roles invert: text is dark, and the primary fill is dark with white text.
      return {
        ...scheme,
        background: scheme.fill.primary,
        control: palette.orange[300],
        fill: { ...scheme.fill, primary: palette.orange[900] },
        text: {
          ...scheme.text,
          primary: palette.orange[900],
          secondary: palette.orange[800],
          onFill: palette.white,
        },
        accentTint: palette.orange[200],
      };
    case 'capsule':
      // The capsule is dark in both schemes.
      return { ...schemes.dark, ...scheme.surfaces.capsule };
    default:
      return { ...scheme, ...scheme.surfaces[surfaceName] };
  }
}
