import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertSheet } from './AlertSheet';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';
import { useAlerts } from '../../hooks/useAlerts';
import { spacing } from '../../styles/spacing';
import { selectAlerts } from '../../utils/alertSelection';

/**
 * The named feed alerts and the operator's notices for a period, or nothing when none applies.
 *
 * @param {{ alertIds?: string[], noticePeriod?: import('../../utils/alertSelection').NoticePeriod, style?: object }} props
 */
export function AlertNotices({ alertIds = [], noticePeriod, style }) {
  const { localize } = useLocale();
  const alerts = selectAlerts(useAlerts(alertIds), alertIds, noticePeriod);
  const [openAlertId, setOpenAlertId] = useState(null);
  if (alerts.length === 0) return null;

  return (
    <View style={[styles.list, style]}>
      {alerts.map((alert) => (
        <View key={alert.id}>
          <Notice
            tone={alert.source === 'feed' ? 'warning' : 'info'}
            title={localize(alert.title)}
            onPress={() => setOpenAlertId(alert.id)}
          />
          <AlertSheet
            alert={alert}
            isOpen={alert.id === openAlertId}
            onClose={() => setOpenAlertId(null)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
});
