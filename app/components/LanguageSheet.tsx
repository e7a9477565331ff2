import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  FadingScrollView,
  RadioRow,
  spacing,
  Text,
  TextField,
  useColors,
} from '@/design-system';
import { type Language, LANGUAGES } from '@/domain/languages/languages';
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
  /** Says what the choice applies to. */
  description?: string;
  selectedLocale: string;
  onSelect: (locale: string) => void;
}

interface LanguageSheetProps extends LanguageListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Choosing a language calls `onSelect`, then `onClose`. */
export function LanguageSheet({ isOpen, onSelect, onClose, ...listProps }: LanguageSheetProps) {
  const selectLocale = (locale: string) => {
    onSelect(locale);
    onClose();
  };
  return (
    <BottomSheet isOpen={isOpen} title="Language" isFullHeight onClose={onClose}>
      <LanguageList {...listProps} onSelect={selectLocale} />
    </BottomSheet>
  );
}

function LanguageList({ description, selectedLocale, onSelect }: LanguageListProps) {
  const colors = useColors();
  const [query, setQuery] = useState('');
  const availabilityByLocale = useAvailabilityByLocale();
  const listedLocale = resolveLocale(selectedLocale, LOCALES);
  // Fixed on opening, so that the rows keep their order while the sheet fades out.
  const [leadingLocale] = useState(listedLocale);
  const languages = searchLanguages(query);
  const groups = availabilityByLocale
    ? groupLanguages(languages, availabilityByLocale, leadingLocale)
    : [];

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
      <FadingScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.list}>
        {description !== undefined && query === '' && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
        {!availabilityByLocale && (
          <ActivityIndicator
            accessible
            accessibilityLabel="Checking languages"
            color={colors.text.secondary}
          />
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
      </FadingScrollView>
    </>
  );
}

/** Groups by availability, with `leadingLocale` first in a group of its own. */
function groupLanguages(
  languages: readonly Language[],
  availabilityByLocale: ReadonlyMap<string, RecognizerAvailability | undefined>,
  leadingLocale: string | null,
) {
  const groups: { title: string; members: Language[] }[] = [];
  for (const { availability, title } of GROUPS) {
    const members = languages.filter(
      ({ locale }) => availabilityByLocale.get(locale) === availability,
    );
    const leadingLanguage = members.find(({ locale }) => locale === leadingLocale);
    if (leadingLanguage)
      groups.unshift({ title: `Current · ${title}`, members: [leadingLanguage] });
    groups.push({ title, members: members.filter((language) => language !== leadingLanguage) });
  }
  return groups.filter(({ members }) => members.length > 0);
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

const styles = StyleSheet.create({ list: { gap: spacing.lg, paddingTop: spacing.xs } });
