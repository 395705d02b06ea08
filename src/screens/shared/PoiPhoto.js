import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { useConnectivity } from '../../hooks/useConnectivity';
import { usePhotoUrl } from '../../hooks/usePois';
import { poiCategoryIcons } from '../../styles/appearances';
import { colors, gradients } from '../../styles/colors';

const FADE_DURATION_MS = 150;

/** A decorative photo over its category's icon, which shows when there is none or it cannot load. */
export function PoiPhoto({ photoId, category, iconSize, style }) {
  const photoUrl = usePhotoUrl(photoId);
  const { isOffline } = useConnectivity();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <GradientFill gradient={gradients.accentCard} />
      <Icon name={poiCategoryIcons[category]} size={iconSize} color={colors.accent} />
      {photoUrl ? (
        <Image
          // A new key repeats a failed download when the connection returns.
          key={isOffline}
          source={{ uri: photoUrl }}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
