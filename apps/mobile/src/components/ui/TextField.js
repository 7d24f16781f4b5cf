import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { colors, fontFamilies, radii, sizes, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';

const INPUT_STYLE = {
  minHeight: sizes.control,
  paddingHorizontal: spacing.lg,
  borderWidth: 1,
  borderRadius: radii.field,
  backgroundColor: colors.card,
  color: colors.text,
  fontFamily: fontFamilies.regular,
  fontSize: 16,
};

export function ErrorText({ children: message }) {
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="$error">
      {message}
    </Text>
  );
}

/** The input of a TextField, for a layout that shows the label and the error elsewhere. */
export function TextBox({ label, isInvalid, style, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.borderSelected : colors.borderStrong;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      style={[INPUT_STYLE, { borderColor: isInvalid ? colors.error : validBorderColor }, style]}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

export function TextField({ label, isLabelHidden = false, hint, error, ...inputProps }) {
  return (
    <Column gap="$sm">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextBox label={label} isInvalid={Boolean(error)} {...inputProps} />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
