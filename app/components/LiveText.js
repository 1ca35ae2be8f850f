import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Text } from './Text.js';

/** Text that a screen reader speaks when it appears or changes. Give `announcement` unless `children` is a string. */
export function LiveText({ children, announcement = children, ...props }) {
  useAnnouncement(announcement);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}

/** The validation `message` below a field, and nothing when there is none. */
export function FieldError({ message }) {
  if (!message) return null;
  return (
    <LiveText role="alert" variant="caption" color="danger">
      {message}
    </LiveText>
  );
}
