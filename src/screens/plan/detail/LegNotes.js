import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';

/** What the visitor has to know, or do, to take this bus or train. */
export function LegNotes({ leg: { staysOnBoard, boardingNote, alightingNote, alertIds } }) {
  const { t } = useLocale();
  const createWarning = (text) => ({ icon: 'warning', color: colors.warning, text });
  const notes = [
    staysOnBoard && {
      icon: 'information-circle',
      color: colors.train,
      text: t('routeDetail.notes.stayOnBoard'),
    },
    boardingNote && createWarning(t(`departures.boardingNotes.${boardingNote}`)),
    alightingNote && createWarning(t(`routeDetail.notes.alighting.${alightingNote}`)),
    alertIds.length > 0 && createWarning(t('routeDetail.notes.hasAlert')),
  ].filter(Boolean);

  return notes.map(({ icon, color, text }) => (
    <Row key={text} gap={6}>
      <Icon name={icon} size={15} color={color} />
      <Caption color={colors.foreground} style={styles.text}>
        {text}
      </Caption>
    </Row>
  ));
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
