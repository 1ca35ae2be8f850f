import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/** Like `memo`, for props that are rebuilt after every tap although most taps leave their values alone. */
export function memoizeByValue(Component) {
  // `replaceEqualDeep` returns its first argument when both are deeply equal.
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
