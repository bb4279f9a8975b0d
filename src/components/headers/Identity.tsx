import type { ReactElement, ReactNode } from 'react';
import type { IconSource } from '../badges/Glyph';
import { Monogram } from '../badges/Monogram';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface Props {
  /** A name to take initials from, or an icon. */
  mark: string | IconSource;
  title: string | ReactElement;
  lines: (string | null)[];
  badges?: ReactNode;
}

/** Who or what a detail page is about. It goes inside a `Hero`. */
export function Identity({ mark, title, lines, badges }: Props): ReactElement {
  return (
    <Row>
      <Monogram of={mark} look="record" />
      <Column gap="hair" grows>
        {typeof title === 'string' ? (
          <Text variant="title" color="onBrand" numberOfLines={3}>
            {title}
          </Text>
        ) : (
          title
        )}
        {lines.filter(Boolean).map((line, index) => (
          <Text
            key={index}
            variant="secondary"
            color="mutedOnBrand"
            numberOfLines={3}
            selectable
          >
            {line}
          </Text>
        ))}
        {badges && (
          <Row gap="small" wraps>
            {badges}
          </Row>
        )}
      </Column>
    </Row>
  );
}
