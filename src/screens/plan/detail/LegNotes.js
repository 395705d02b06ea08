import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';

/** What the visitor has to know, or do, to take this bus or train. */
export function LegNotes({ leg: { staysOnBoard, boardingNote, alightingNote, alertIds } }) {
  const { t } = useLocale();
  const noteKeys = [
    staysOnBoard && 'stayOnBoard',
    boardingNote && `boarding.${boardingNote}`,
    alightingNote && `alighting.${alightingNote}`,
    alertIds.length > 0 && 'hasAlert',
  ].filter(Boolean);

  return noteKeys.map((noteKey) => (
    <Row key={noteKey} gap={6}>
      {noteKey === 'stayOnBoard' ? (
        <Icon name="information-circle" size={15} color={colors.train} />
      ) : (
        <Icon name="warning" size={15} color={colors.warning} />
      )}
      <Caption color={colors.foreground} style={styles.text}>
        {t(`routeDetail.notes.${noteKey}`)}
      </Caption>
    </Row>
  ));
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
