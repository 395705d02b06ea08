import { useEffect } from 'react';

import { useIsVisible } from './useIsVisible';
import { useDependencies } from '../context/DependenciesContext';
import { isPastItem } from '../utils/purchasedItems';

/**
 * While the screen is visible, blocks capture if any of `items` has a QR code, and keeps the display
 * bright and awake if any is active.
 *
 * @param {import('../utils/purchasedItems').PurchasedItem[]} items
 */
export function usePresentationMode(items) {
  const { display } = useDependencies();
  const isVisible = useIsVisible();
  const isShowingQrCode = isVisible && !items.every(isPastItem);
  const isShowingActiveItem = isVisible && items.some(({ status }) => status === 'active');

  useDisplaySetting(display.setCaptureBlocked, isShowingQrCode);
  useDisplaySetting(display.setFullBrightness, isShowingActiveItem);
  useDisplaySetting(display.setKeepAwake, isShowingActiveItem);
}

function useDisplaySetting(setEnabled, isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    setEnabled(true);
    return () => setEnabled(false);
  }, [setEnabled, isEnabled]);
}
