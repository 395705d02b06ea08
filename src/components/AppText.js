import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '../styles/colors';
import { japaneseFontByWeight, latinFontByWeight, textVariants } from '../styles/typography';
import { splitScriptRuns } from '../utils/scriptRuns';

/**
 * Text in the app's type scale: Japanese in BIZ UDPGothic, everything else in Inter.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof textVariants,
 *   weight?: 400 | 600 | 700 | 800,
 *   color?: string,
 *   align?: 'left' | 'center' | 'right',
 *   isTabular?: boolean,
 * }} props `isTabular` gives times and prices figures of equal width
 */
export function AppText({
  variant = 'body',
  weight,
  color = colors.foreground,
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}) {
  const { weight: variantWeight, maxScale = 2, ...variantStyle } = textVariants[variant];
  const fontWeight = weight ?? variantWeight;
  const japaneseStyle = {
    fontFamily: japaneseFontByWeight[fontWeight],
    letterSpacing: Math.max(0, variantStyle.letterSpacing ?? 0),
  };

  function renderRun(run, index) {
    if (!run.isJapanese) return run.text;
    return (
      <Text key={index} style={japaneseStyle}>
        {run.text}
      </Text>
    );
  }

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyle,
        { color, textAlign: align, fontFamily: latinFontByWeight[fontWeight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? splitScriptRuns(child).map(renderRun) : child,
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
