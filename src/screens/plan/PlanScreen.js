import { ScrollView, StyleSheet, View } from 'react-native';

import { JourneyForm } from './home/JourneyForm';
import { PlanMap } from './home/PlanMap';
import { SavedTrips } from './home/SavedTrips';
import { AppText } from '../../components/AppText';
import { SheetBackground } from '../../components/useSheetProps';
import { useLocale } from '../../context/useLocale';
import { radii, spacing } from '../../styles/spacing';
import { ActivePassCard } from '../tickets/ActivePassCard';

/** The sheet is as tall as its content, and scrolls once the map is at its smallest. */
export function PlanScreen() {
  const { t } = useLocale();
  return (
    <View style={styles.screen}>
      <PlanMap />
      <View style={styles.sheet}>
        <SheetBackground style={StyleSheet.absoluteFill} />
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="display">
            {t('plan.title')}
          </AppText>
          <JourneyForm />
          <SavedTrips />
          <ActivePassCard />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not a Screen: avoiding Place Search's keyboard would resize the map beneath it.
  screen: { flex: 1 },
  sheet: { flexShrink: 1, marginTop: -radii.sheet, paddingTop: spacing.large },
  content: {
    gap: spacing.medium,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.large,
  },
});
