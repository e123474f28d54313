import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useStyles, useTheme } from '../../../theme';

import { Canvas, CANVAS_SIZE } from './Canvas';

const CENTER = { cx: CANVAS_SIZE / 2, cy: CANVAS_SIZE / 2 };
const FORK = 'M44 112v30a11 11 0 0 0 22 0v-30M55 112v104';
const KNIFE = 'M270 216V112c-12 10-17 30-17 58h17';
const LEAF = 'M0-6c-28-6-28-42 0-44 28 2 28 38 0 44Z';
const LEAF_ANGLES = [0, 58, 124, 180, 238, 302];
const TOMATOES = [
  [160, 122],
  [126, 178],
  [193, 180],
];

/** A place setting under a diner's question and the kitchen's answer. */
export function DisclaimerIllustration() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Canvas>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
        <Circle {...CENTER} r={CANVAS_SIZE / 2} fill={colors.brownTint} />
        <Circle {...CENTER} r={80} fill={colors.surface} stroke={colors.chipBorder} />
        <Circle {...CENTER} r={60} fill={colors.greenTint} stroke={colors.divider} />
        {LEAF_ANGLES.map((angle) => (
          <G key={angle} transform={`translate(${CENTER.cx} ${CENTER.cy}) rotate(${angle - 32})`}>
            <Path d={LEAF} fill={colors.primary} stroke={colors.greenTint} strokeWidth={2} />
            <Path d="M0-18v-20" stroke={colors.greenTint} strokeWidth={2} strokeLinecap="round" />
          </G>
        ))}
        <Circle {...CENTER} r={20} fill={colors.surface} />
        <Circle {...CENTER} r={10} fill={colors.warning} opacity={0.6} />
        {TOMATOES.map(([cx, cy]) => (
          <Circle
            key={cy}
            cx={cx}
            cy={cy}
            r={8}
            fill={colors.danger}
            stroke={colors.greenTint}
            strokeWidth={2}
          />
        ))}
        <G
          fill="none"
          stroke={colors.brown}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={FORK} />
          <Path d={KNIFE} fill={colors.brown} />
        </G>
      </Svg>
      <Card style={[styles.bubble, styles.question]}>
        <IconTile round icon="account" size={36} />
        <AppText variant="cardTitle" allowFontScaling={false} style={styles.text}>
          {t('onboarding.disclaimer.question')}
        </AppText>
      </Card>
      <Card style={[styles.bubble, styles.answer]}>
        <AppText variant="cardTitle" allowFontScaling={false} style={styles.text}>
          {t('onboarding.disclaimer.answer')}
        </AppText>
        <IconTile round icon="chef-hat" tone="brown" size={36} />
      </Card>
    </Canvas>
  );
}

const createStyles = ({ shadows, spacing }) =>
  StyleSheet.create({
    bubble: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: CANVAS_SIZE,
      paddingHorizontal: spacing.ms,
      paddingVertical: spacing.sm,
      ...shadows.floating,
    },
    question: { top: spacing.md, start: -spacing.sm, borderBottomStartRadius: spacing.xs },
    answer: { bottom: spacing.md, end: -spacing.sm, borderBottomEndRadius: spacing.xs },
    text: { flexShrink: 1 },
  });
