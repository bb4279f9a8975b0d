import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Hero, Pending, Skeleton } from '@/components';
import type { Read } from '@/hooks/useRead';
import { colors, corners } from '@/theme';

/** Home while it loads, or when it could not. A card overlaps the header either way. */
export function PendingHome({ read }: { read: Read<unknown> }): ReactElement {
  const card = read.failure ? (
    <Card isRaised>
      <Pending read={read} />
    </Card>
  ) : (
    <View style={styles.backing}>
      <Skeleton shape={[1, 2, 3]} />
    </View>
  );
  return <Hero card={card} />;
}

const styles = StyleSheet.create({
  // Keeps the navy from showing through as the skeleton fades in and out.
  backing: { borderRadius: corners.card, backgroundColor: colors.page },
});
