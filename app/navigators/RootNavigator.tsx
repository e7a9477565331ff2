import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationMs, useColors, useSchemeName } from '@/design-system';
import type { RootStackParamList } from '@/routes';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { PlansScreen } from '@/screens/Plans/PlansScreen';
import { PracticeScreen } from '@/screens/Practice/PracticeScreen';
import { ReadBackScreen } from '@/screens/ReadBack/ReadBackScreen';
import { ReciteScreen } from '@/screens/Recite/ReciteScreen';
import { ResultScreen } from '@/screens/Result/ResultScreen';
import { TextDetailScreen } from '@/screens/TextDetail/TextDetailScreen';
import { TextEditorScreen } from '@/screens/TextEditor/TextEditorScreen';
import { TimerScreen } from '@/screens/Timer/TimerScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useSettingsStore } from '@/stores/StoresContext';

import { TabNavigator } from './TabNavigator';
import { navigationRef } from './navigationRef';
import { useReminderNavigation } from './useReminderNavigation';

const RootStack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const hasSeenWelcome = useSettingsStore((state) => state.settings.hasSeenWelcome);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(isReady);

  const { background } = useColors();
  const baseTheme = useSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <RootStack.Navigator
        initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="TextDetail" component={TextDetailScreen} />
        <RootStack.Screen name="Practice" component={PracticeScreen} />
        <RootStack.Screen name="ReadBack" component={ReadBackScreen} />
        <RootStack.Screen name="Timer" component={TimerScreen} />
        <RootStack.Screen name="Result" component={ResultScreen} />
        <RootStack.Screen name="Legal" component={LegalScreen} />
        {/* These slide up but are not native modals, which would cover the toast. */}
        <RootStack.Group
          screenOptions={{
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
            animationDuration: durationMs.sheet,
          }}
        >
          <RootStack.Screen name="TextEditor" component={TextEditorScreen} />
          <RootStack.Screen name="Recite" component={ReciteScreen} />
          <RootStack.Screen name="Plans" component={PlansScreen} />
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
