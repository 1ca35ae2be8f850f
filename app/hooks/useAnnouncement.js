import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

const queuedTexts = new Set();

function flushAnnouncements() {
  AccessibilityInfo.announceForAccessibility([...queuedTexts].join('\n'));
  queuedTexts.clear();
}

/** The texts of one render become one announcement, because VoiceOver interrupts each with the next. */
export function announceText(text) {
  if (queuedTexts.size === 0) queueMicrotask(flushAnnouncements);
  queuedTexts.add(text);
}

/**
 * Has the screen reader speak `text` when it appears or changes, unless its screen is covered.
 * iOS has no live regions, and React Native's Text ignores `aria-live` on Android too.
 */
export function useAnnouncement(text) {
  const navigation = use(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (text && isScreenFocused()) announceText(text);
  }, [text]);
}
