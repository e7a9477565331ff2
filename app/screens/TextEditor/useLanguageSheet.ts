import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { TextFormControl } from './useTextForm';

export function useLanguageSheet(control: TextFormControl) {
  const { value, onChange } = useController({ control, name: 'locale' }).field;
  const [isOpen, setIsOpen] = useState(false);
  return {
    languageSheet: {
      isOpen,
      selectedLocale: value,
      onSelect: onChange,
      onClose: () => setIsOpen(false),
    },
    openLanguageSheet: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
  };
}
