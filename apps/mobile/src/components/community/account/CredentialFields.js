import { FormTextField } from '../../ui';

export const EmailField = (fieldProps) => (
  <FormTextField
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="next"
    {...fieldProps}
  />
);

export const PasswordField = (fieldProps) => (
  <FormTextField
    name="password"
    label="Password"
    secureTextEntry
    autoComplete="current-password"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="go"
    {...fieldProps}
  />
);
