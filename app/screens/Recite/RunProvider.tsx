import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/StoresContext';

import { RunContext } from './RunContext';
import { RunController } from './RunController';

/** Provides the screen's run, and turns the microphone off on background, blur and unmount. */
export function RunProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { library } = useStores();
  const [controller] = useState(() => new RunController(services, library));

  useLifecycleEvent('background', controller.interrupt);
  useFocusEffect(useCallback(() => () => controller.interrupt(), [controller]));
  useEffect(() => () => controller.discard(), [controller]);

  return <RunContext value={controller}>{children}</RunContext>;
}
