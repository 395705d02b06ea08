import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useLocale } from '../../../context/useLocale';
import { radii, spacing } from '../../../styles/spacing';
import { itemStatusAppearances } from '../../../styles/ticketThemes';
import { formatTime, getTokyoDate } from '../../../utils/tokyoTime';

/** Takes the QR code's place on an expired, refunded or used item. */
export function StatusStamp({ item: { status, usedAt } }) {
  const { t, formatDate } = useLocale();
  const { color } = itemStatusAppearances[status];
  const statusKey = `itemStatuses.${status}`;

  return (
    <View accessible style={[styles.stamp, { borderColor: color }]}>
      <AppText variant="title" color={color} align="center">
        {t(statusKey, { lng: 'ja' })}
      </AppText>
      <AppText variant="sectionLabel" color={color}>
        {t(statusKey, { lng: 'en' })}
      </AppText>
      {usedAt ? (
        <AppText variant="heading" color={color} isTabular>
          {`${formatDate(getTokyoDate(usedAt), 'numeric')} ${formatTime(usedAt)}`}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    maxWidth: '85%',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.tiny,
    marginTop: 44,
    marginBottom: 32,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.medium,
    borderRadius: radii.field,
    borderWidth: 3,
    transform: [{ rotate: '-7deg' }],
  },
});
