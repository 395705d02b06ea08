import { colors } from '../../styles/colors';

export const pointAppearances = {
  pickup: { icon: 'person', color: colors.shuttle },
  dropoff: { icon: 'flag', color: colors.accent },
};
