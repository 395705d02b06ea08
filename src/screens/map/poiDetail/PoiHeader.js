import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingHeader } from '../../../components/FloatingHeader';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { convertPoiToPlace } from '../../../utils/placeConversion';
import { FavouriteButton } from '../FavouriteButton';

/** Buttons over the photo, which become a title bar once the text scrolls under them. */
export function PoiHeader({ poi, isOverPhoto }) {
  const { localize } = useLocale();
  const insets = useSafeAreaInsets();
  const action = <FavouriteButton place={convertPoiToPlace(poi)} />;
  if (isOverPhoto) return <FloatingHeader action={action} />;

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <ScreenHeader title={localize(poi.name)} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
});
