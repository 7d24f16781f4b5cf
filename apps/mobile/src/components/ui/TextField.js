import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { colors, fontFamilies, radii, sizes, spacing } from '../../config/theme';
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

export const ErrorText = ({ children }) => (
  <Text role="alert" aria-live="polite" variant="caption" color="$error">
    {children}
  </Text>
);

export function TextField({ label, isLabelHidden = false, hint, error, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.borderSelected : colors.borderStrong;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="$sm">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        style={[INPUT_STYLE, { borderColor: error ? colors.error : validBorderColor }]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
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
