import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing, tones } from '@/theme';
import { Glyph, type IconSource } from '../badges/Glyph';
import { Button, type Action } from '../buttons/Button';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

const ICONS = {
  neutral: Info,
  accent: TriangleAlert,
  success: CircleCheck,
  danger: CircleAlert,
};

export interface NoticeProps {
  tone: keyof typeof ICONS;
  icon?: IconSource;
  title: string;
  detail?: string;
  /** A control beside the words. */
  control?: ReactNode;
  /** Ways forward, as buttons under the words. */
  actions?: Action[];
}

export function Notice({
  tone,
  icon = ICONS[tone],
  title,
  detail,
  control,
  actions = [],
}: NoticeProps): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row>
        <Glyph icon={icon} color={ink} />
        <View accessible role="alert" aria-live="polite" style={styles.words}>
          <Text variant="strong" color={ink}>
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color={ink}>
              {detail}
            </Text>
          ) : null}
        </View>
        {control && <View style={styles.control}>{control}</View>}
      </Row>
      {actions.map(action => (
        <Button key={action.label} look="outline" isCompact {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.small,
    paddingHorizontal: spacing.between,
    paddingVertical: 10,
    borderRadius: corners.input,
  },
  words: { flex: 1 },
  control: { marginVertical: -spacing.tight, marginRight: -6 },
});
