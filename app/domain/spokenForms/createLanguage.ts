import { foldWord } from '../text/foldWord';
import { getLanguageTable } from './languages/getLanguageTable';
import type { LanguageTable, Template } from './languages/types';
import { memoize } from './memoize';
import { createChoice, createLiteral, makeOptional, createSequence, type Pattern } from './pattern';

type Variables = Partial<Record<string, Pattern | null>>;

/** A language table with the functions that turn its templates into patterns. */
export interface Language {
  locale: string;
  table: LanguageTable;
  /** Folds `text` and removes its spaces, hyphens and periods. */
  fold: (text: string) => string;
  /** The table's `spellCardinal`, memoized. */
  spellCardinal: (value: number) => Template;
  /** Returns the readings of `template`, or null when the table has no such template. */
  read: (template: Template | undefined, variables?: Variables) => Pattern | null;
}

export function createLanguage(locale: string): Language {
  const fold = memoize((text: string) => foldWord(text, locale).replace(/[\s.\p{Pd}]/gu, ''));

  function parseSlot(slot: string, variables: Variables): Pattern | null {
    const isOptional = slot.endsWith('?');
    const options = (isOptional ? slot.slice(0, -1) : slot)
      .split('|')
      .map((option) =>
        option.startsWith('{')
          ? (variables[option.slice(1, -1)] ?? null)
          : createLiteral(fold(option)),
      );
    return isOptional ? makeOptional(createChoice(...options)) : createChoice(...options);
  }

  function parseTemplate(template: Template, variables: Variables = {}): Pattern | null {
    const alternatives = template.split(', ').map((alternative) => alternative.split(' '));
    return createChoice(
      ...alternatives.map((slots) =>
        createSequence(...slots.map((slot) => parseSlot(slot, variables))),
      ),
    );
  }

  const parseConstantTemplate = memoize(parseTemplate);
  const table = getLanguageTable(locale);

  return {
    locale,
    table,
    fold,
    spellCardinal: memoize(table.spellCardinal),
    read: (template, variables) => {
      if (template === undefined) return null;
      return variables ? parseTemplate(template, variables) : parseConstantTemplate(template);
    },
  };
}
