import { accountRules, MIN_PASSWORD_LENGTH } from '@hobandhatch/domain/platform/fieldRules.js';
import { PasswordField } from '../../components/PasswordField.js';

export const PROFILE_FIELDS = [
  {
    name: 'name',
    rule: accountRules.name,
    label: 'Your name',
    autoComplete: 'name',
    autoCapitalize: 'words',
  },
  {
    name: 'company',
    rule: accountRules.company,
    label: 'Business name (optional)',
    autoComplete: 'organization',
    autoCapitalize: 'words',
  },
];

export const EMAIL_FIELD = {
  name: 'email',
  rule: accountRules.email,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CURRENT_PASSWORD_FIELD = {
  Field: PasswordField,
  name: 'password',
  label: 'Password',
  rule: accountRules.currentPassword,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD_FIELD = {
  ...CURRENT_PASSWORD_FIELD,
  rule: accountRules.newPassword,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
};
