import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Glyph,
  IconTile,
  Row,
  Text,
  type IconSource,
} from '@/components';

const LONGEST_LARGE_VALUE = 16;

interface Props {
  icon: IconSource;
  label: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

/** One figure, as wide as the screen. */
export function HeadlineCard({
  icon,
  label,
  value,
  caption,
  onPress,
}: Props): ReactElement {
  return (
    <Card isRaised onPress={onPress}>
      <Row>
        <IconTile icon={icon} tone="accent" />
        <Column gap="hair" grows>
          <Text variant="label">{label}</Text>
          <Text
            variant={value.length > LONGEST_LARGE_VALUE ? 'title' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="secondary">{caption}</Text>
        </Column>
        {onPress && <Glyph icon={ChevronRight} />}
      </Row>
    </Card>
  );
}
