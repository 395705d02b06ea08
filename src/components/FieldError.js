import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Caption } from './Caption';
import { colors } from '../styles/colors';

/** The error beside a field, or nothing without one. A screen reader announces it. */
export function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Caption color={colors.danger}>{message}</Caption> : null;
}
