import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import type { IconSource } from '../badges/Glyph';
import { IconTile } from '../badges/IconTile';
import { Button, type Action } from '../buttons/Button';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

export interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action | false;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="tight">
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button icon={Plus} {...action} />}
    </View>
  );
}

export function NoMatch({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatch', { search })}
      message={t('common.noMatchHint')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.side,
    padding: spacing.wide,
  },
});
