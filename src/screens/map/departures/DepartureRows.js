import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';

import { DepartureRow } from './DepartureRow';
import { useLocale } from '../../../context/useLocale';
import { getDepartureKey } from '../../../utils/departures';
import { estimateTextWidth } from '../../../utils/textWidth';

const BADGE_FONT_SIZE = 13;
const BADGE_ICON_AND_PADDING_WIDTH = 46;
const MAX_BADGE_WINDOW_FRACTION = 0.26;

/** Rows whose line badges share a column, or sit above the headsigns when a column would not fit. */
export function DepartureRows({ departures, ...rowProps }) {
  const { localize } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const labelWidths = departures.map(({ line }) =>
    estimateTextWidth(localize(line), BADGE_FONT_SIZE * fontScale),
  );
  const badgeWidth = BADGE_ICON_AND_PADDING_WIDTH + Math.max(...labelWidths);
  const hasBadgeColumn = badgeWidth * fontScale <= width * MAX_BADGE_WINDOW_FRACTION;

  return departures.map((departure, index) => (
    <Fragment key={getDepartureKey(departure)}>
      {index > 0 && <Divider bold />}
      <DepartureRow
        departure={departure}
        badgeColumnWidth={hasBadgeColumn ? badgeWidth : undefined}
        {...rowProps}
      />
    </Fragment>
  ));
}
