import { App } from '@/App';
import { Suspense, use, useEffect, useMemo, useReducer, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { exposeAutomation } from './automation';
import { DevControls } from './controls/DevControls';
import { createDevServices } from './createDevServices';
import { createFakeServices } from './createFakeServices';

const fakes = createFakeServices();
const servicesPromise = createDevServices(fakes);

const areControlsHidden = Platform.OS === 'web' && location.search.includes('controls=off');

export function DevRoot() {
  return (
    <SafeAreaProvider>
      <Suspense>
        <AppWithControls />
      </Suspense>
    </SafeAreaProvider>
  );
}

function AppWithControls() {
  const platformServices = use(servicesPromise);
  const [isSpeechFake, setIsSpeechFake] = useState(false);
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  const services = useMemo(
    () =>
      isSpeechFake
        ? { ...platformServices, recognizer: fakes.recognizer, reader: fakes.reader }
        : platformServices,
    [isSpeechFake, platformServices],
  );
  useEffect(() => exposeAutomation(services, fakes, restartApp), [services]);

  return (
    <>
      <View style={styles.app}>
        <App key={launchCount} services={services} />
      </View>
      {!areControlsHidden && (
        <DevControls
          services={services}
          fakes={fakes}
          onSpeechFakeChange={setIsSpeechFake}
          onRestart={restartApp}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
