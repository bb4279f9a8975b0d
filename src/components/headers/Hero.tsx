import type { Instant } from '@installbay/domain/days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, sizes, spacing } from '@/theme';
import { BrandBackdrop } from '../brand/Backdrops';
import { SavedDataBanner } from '../feedback/SavedDataBanner';
import { GLOW_HEIGHT } from './Header';

const CARD_OVERLAP = 34;
const OVERSCROLL = 600;

interface Props {
  /** A raised card that overlaps the lower edge. */
  card: ReactNode;
  /** For a screen with a `GlowCap` in place of a header. */
  isUnderCap?: boolean;
  /** Shows the saved-data banner on the navy, where it does not cut the glow in two. */
  savedAt?: Instant | null;
  children?: ReactNode;
}

/** Continues a glowing `Header` and scrolls away under it. Put it first in a `Body` or a list. */
export function Hero({
  card,
  isUnderCap,
  savedAt,
  children,
}: Props): ReactElement {
  const headerHeight =
    useSafeAreaInsets().top + (isUnderCap ? 0 : sizes.headerBar);
  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <View style={styles.navy}>
        <BrandBackdrop frame={{ top: -headerHeight, height: GLOW_HEIGHT }} />
        {savedAt && (
          <View style={styles.banner}>
            <SavedDataBanner savedAt={savedAt} />
          </View>
        )}
        {children}
      </View>
      <View style={styles.card}>{card}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -spacing.inside, marginHorizontal: -spacing.side },
  // Fills the gap that opens under the header when iOS lets the page be pulled down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL,
    width: '100%',
    height: OVERSCROLL,
    backgroundColor: colors.brand,
  },
  navy: {
    gap: spacing.between,
    overflow: 'hidden',
    paddingHorizontal: spacing.side,
    paddingBottom: CARD_OVERLAP + spacing.inside,
    backgroundColor: colors.brand,
  },
  banner: { overflow: 'hidden', borderRadius: corners.input },
  card: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.side },
});
