import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet, RadioRow, spacing, Text, TextField, useColors } from '@/design-system';
import { LANGUAGES } from '@/domain/languages/languages';
import { resolveLocale } from '@/domain/languages/resolveLocale';
import { searchLanguages } from '@/domain/languages/searchLanguages';
import type { RecognizerAvailability } from '@/services/Recognizer';
import { useServices } from '@/services/ServicesContext';

const LOCALES = LANGUAGES.map(({ locale }) => locale);

const GROUPS: { availability: RecognizerAvailability; title: string }[] = [
  { availability: 'available', title: 'Ready on this device' },
  { availability: 'downloadNeeded', title: 'Needs a download' },
  { availability: 'checkFailed', title: "Couldn't check" },
  { availability: 'unavailable', title: 'Practice only, no scoring' },
];

interface LanguageListProps {
  selectedLocale: string;
  onSelect: (locale: string) => void;
}

interface LanguageSheetProps extends LanguageListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Choosing a language calls `onSelect`, then `onClose`. */
export function LanguageSheet({ isOpen, selectedLocale, onSelect, onClose }: LanguageSheetProps) {
  const selectLocale = (locale: string) => {
    onSelect(locale);
    onClose();
  };
  return (
    <BottomSheet isOpen={isOpen} title="Language" isFullHeight onClose={onClose}>
      <LanguageList selectedLocale={selectedLocale} onSelect={selectLocale} />
    </BottomSheet>
  );
}

function LanguageList({ selectedLocale, onSelect }: LanguageListProps) {
  const colors = useColors();
  const [query, setQuery] = useState('');
  const availabilityByLocale = useAvailabilityByLocale();
  const listedLocale = resolveLocale(selectedLocale, LOCALES);
  // The language that was selected on opening leads its group.
  const [leadingLocale] = useState(listedLocale);
  const languages = searchLanguages(query).sort(
    (first, second) =>
      Number(second.locale === leadingLocale) - Number(first.locale === leadingLocale),
  );
  const groups = GROUPS.map(({ availability, title }) => ({
    title,
    members: languages.filter(({ locale }) => availabilityByLocale?.get(locale) === availability),
  })).filter(({ members }) => members.length > 0);

  return (
    <>
      <TextField
        aria-label="Search languages"
        placeholder="Search languages"
        icon="search"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {!availabilityByLocale && (
          <ActivityIndicator aria-label="Checking languages" color={colors.text.secondary} />
        )}
        {languages.length === 0 && (
          <Text color="secondary" align="center">
            No language by that name. Try its English name.
          </Text>
        )}
        {groups.map(({ title, members }) => (
          <View key={title}>
            <Text role="heading" variant="overline" color="secondary">
              {title}
            </Text>
            {members.map(({ locale, englishName, nativeName }) => (
              <RadioRow
                key={locale}
                title={englishName}
                subtitle={nativeName === englishName ? undefined : nativeName}
                isSelected={locale === listedLocale}
                onPress={() => onSelect(locale)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

/** Returns null until the device has answered, so that no row moves under a finger. */
function useAvailabilityByLocale() {
  const { recognizer } = useServices();
  const [availabilities, setAvailabilities] = useState<RecognizerAvailability[] | null>(null);
  useEffect(() => {
    void recognizer.listAvailabilities(LOCALES).then(setAvailabilities);
  }, [recognizer]);
  return availabilities && new Map(LOCALES.map((locale, index) => [locale, availabilities[index]]));
}

const styles = StyleSheet.create({ list: { gap: spacing.xl, paddingVertical: spacing.sm } });
