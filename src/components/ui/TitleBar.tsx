import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';

interface Props {
  /** The first part of the title, in small capitals. */
  prefix: string;
  /** The last word of the title, in the script font. */
  emphasis: string;
  /** A control or label at the trailing edge. */
  children?: ReactNode;
}

export function TitleBar({ prefix, emphasis, children }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View accessible role="heading" aria-label={`${prefix} ${emphasis}`} style={styles.title}>
        {/* Like a system navigation bar title, it keeps its size under large text. */}
        <AppText variant="overline" color="secondaryText" allowFontScaling={false}>
          {prefix}
        </AppText>
        <AppText variant="script" color="white" allowFontScaling={false} style={styles.emphasis}>
          {emphasis}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 4,
  },
  title: { flexDirection: 'row', alignItems: 'baseline' },
  emphasis: {
    // The padding keeps the glow and the script's overhangs inside the text's clipping bounds.
    paddingHorizontal: 8,
    textShadowColor: colors.glow,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 6,
  },
});
