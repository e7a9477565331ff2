import { createContext, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import type { Colors, SurfaceName } from './ColorRoles';
import { resolveColors } from './resolveColors';
import type { SchemeName } from './schemes';

const SchemeContext = createContext<SchemeName>('dark');
const ColorsContext = createContext(resolveColors('dark', 'page'));

interface ThemeProviderProps {
  preference: SchemeName | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemSchemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const schemeName = preference === 'system' ? systemSchemeName : preference;
  return (
    <SchemeContext value={schemeName}>
      <SystemBars style={schemeName === 'dark' ? 'light' : 'dark'} />
      <SurfaceProvider surface="page">{children}</SurfaceProvider>
    </SchemeContext>
  );
}

/** Resolves the colours of `children` for the surface that they are drawn on. */
export function SurfaceProvider({
  surface,
  children,
}: {
  surface: SurfaceName;
  children: ReactNode;
}) {
  return <ColorsContext value={useSurfaceColors(surface)}>{children}</ColorsContext>;
}

export function useSchemeName(): SchemeName {
  return use(SchemeContext);
}

export function useSurfaceColors(surface: SurfaceName): Colors {
  const schemeName = useSchemeName();
  return useMemo(() => resolveColors(schemeName, surface), [schemeName, surface]);
}

/** Returns the colours for the nearest enclosing surface. */
export function useColors(): Colors {
  return use(ColorsContext);
}
