import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors, useSchemeName } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { radius, size, spacing } from '../tokens/scale';
import { typography } from '../tokens/typography';

interface FieldFrameProps {
  label?: string;
  /** Shown at the end of the label's row, such as a character count. */
  labelAccessory?: ReactNode;
  error?: string;
  /** Marks the box, for a caller that places the `FieldError` itself. */
  isInvalid?: boolean;
  icon?: IconName;
  /** Shown inside the box after the content, such as a unit or a clear button. */
  suffix?: ReactNode;
}

/** The label, box and error message around a field's content. */
export function FieldFrame({
  label,
  labelAccessory,
  error,
  isInvalid = error !== undefined,
  icon,
  suffix,
  isFocused,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.fill.primary : colors.field.border;
  const borderColor = isInvalid ? colors.fill.danger : validBorderColor;
  return (
    <Stack gap="sm">
      {label !== undefined && (
        <Row justify="space-between" gap="sm">
          <Text variant="label" color="secondary">
            {label}
          </Text>
          {labelAccessory}
        </Row>
      )}
      <Row gap="sm" style={[styles.box, { backgroundColor: colors.field.background, borderColor }]}>
        {icon && <Icon name={icon} />}
        {children}
        {suffix}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input. Without a visible `label`, give it an `aria-label`. */
export function TextField({
  label,
  labelAccessory,
  error,
  isInvalid,
  icon,
  suffix,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const schemeName = useSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, labelAccessory, error, isInvalid, icon, suffix, isFocused }}>
      <TextInput
        aria-label={label}
        keyboardAppearance={schemeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.text.secondary}
        cursorColor={colors.fill.primary}
        // In landscape, Android otherwise replaces the screen with its own full-screen editor.
        disableFullscreenUI
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text.primary }, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  // A single-line iOS input draws its text off centre when lineHeight is set.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
