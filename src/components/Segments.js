import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { colors } from '../styles/colors';
import { sizes } from '../styles/spacing';

/**
 * Underlined tabs inside a screen.
 *
 * @param {{ options: { value: string, label: string }[], value: string, onChange: (value: string) => void, style?: object }} props
 */
export function Segments({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.list, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? colors.accent : colors.foregroundSecondary}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
});
