import { useState } from 'react';
import { FormField } from './FormField.js';
import { IconButton } from './IconButton.js';

/** A FormField that hides its text until the customer reveals it. */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      isPlain
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      color="secondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FormField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={toggle}
    />
  );
}
