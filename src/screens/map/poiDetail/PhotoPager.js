import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { useLocale } from '../../../context/useLocale';
import { applyOpacity, colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { PoiPhoto } from '../../shared/PoiPhoto';

const WINDOW_HEIGHT_FRACTION = 0.39;
const FADE_GRADIENT = [0, 0.7, 1].map((opacity) => applyOpacity(colors.background, opacity));

export function usePhotoSize() {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * WINDOW_HEIGHT_FRACTION) };
}

/** A point of interest's photos, one a page, fading into the screen's background. */
export function PhotoPager({ poi: { photos, category } }) {
  const { t } = useLocale();
  const size = usePhotoSize();
  const [pageIndex, setPageIndex] = useState(0);
  const photoProps = { category, iconSize: 72, style: size };
  const position = { number: pageIndex + 1, total: photos.length };

  return (
    <View style={size}>
      {photos.length <= 1 ? (
        <PoiPhoto photoId={photos[0]} {...photoProps} />
      ) : (
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          tabIndex={0}
          role="group"
          aria-label={t('poi.photoPosition', position)}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
        >
          {photos.map((photoId) => (
            <PoiPhoto key={photoId} photoId={photoId} {...photoProps} />
          ))}
        </ScrollView>
      )}
      <View style={styles.fade}>
        <GradientFill gradient={FADE_GRADIENT} />
        {photos.length > 1 && (
          <AppText aria-hidden variant="tag" isTabular style={styles.counter}>
            {`${position.number} / ${position.total}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 84, pointerEvents: 'none' },
  counter: {
    alignSelf: 'flex-end',
    margin: spacing.screen,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
});
