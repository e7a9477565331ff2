import { render } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';
import { createFakeServices, type FakeServices } from '@dev/createFakeServices';
import { openStores } from '@dev/openStores';

import { advanceTime, setWindowSize } from './interactions';

/** Friday 8 January 2027, 10:00 local time. */
const DEFAULT_NOW = new Date(2027, 0, 8, 10);

interface RenderOptions {
  now?: Date;
  isFirstLaunch?: boolean;
  /** Runs before launch, to store records and set the fakes. */
  arrange?: (stores: Stores, services: FakeServices) => unknown;
  overrides?: Partial<Services>;
}

/** Launches the whole app on a 390 × 844 phone with fake services and fake timers. */
export async function renderApp({
  now = DEFAULT_NOW,
  isFirstLaunch = false,
  arrange,
  overrides,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  await setWindowSize({ width: 390, height: 844 });

  const fakes = createFakeServices();
  const services = { ...fakes, ...overrides };
  const stores = await openStores(services);
  if (!isFirstLaunch) await stores.settings.getState().updateSettings({ hasSeenWelcome: true });
  await arrange?.(stores, fakes);

  const launchApp = async () => {
    const view = render(<App services={services} />);
    await advanceTime(0);
    return view;
  };
  let view = await launchApp();

  return {
    ...fakes,
    /** Returns new stores that hold what is in storage now. */
    readStores: () => openStores(services),
    readTexts: async () => {
      const { library } = await openStores(services);
      return [...library.getState().entries.values()].map(({ text }) => text);
    },
    restartApp: async () => {
      view.unmount();
      view = await launchApp();
    },
  };
}
