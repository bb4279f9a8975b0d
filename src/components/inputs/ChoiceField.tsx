import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';
import { Glyph, type IconSource } from '../badges/Glyph';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { Labelled, type LabelledProps } from './Labelled';
import { boxStyles } from './TextBox';

/** A picked record: enough to show it and to send it. */
export interface Choice {
  id: string;
  name: string;
}

interface Props extends LabelledProps {
  /** The present choice, in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconSource;
  isFixed?: boolean;
  onClear?: () => void;
  /** Rendered only while it is open, so its list loads only then. */
  renderPicker(close: () => void): ReactElement | null;
}

/** A field that opens a picker. */
export function ChoiceField({
  text,
  placeholder,
  icon,
  isFixed,
  onClear,
  renderPicker,
  ...labelled
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Labelled {...labelled}>
      <Row gap="tight">
        <Touchable
          aria-label={labelled.label}
          aria-valuetext={shown}
          disabled={isFixed}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={[
            boxStyles.box,
            styles.box,
            isFixed && styles.fixed,
            Boolean(labelled.error) && boxStyles.wrong,
          ]}
        >
          {icon && <Glyph icon={icon} />}
          <Text
            variant="input"
            color={text ? 'brand' : 'muted'}
            numberOfLines={2}
            style={styles.text}
          >
            {shown}
          </Text>
          {!isFixed && !icon && <Glyph icon={ChevronDown} color="muted" />}
        </Touchable>
        {onClear && text ? (
          <IconButton
            label={t('common.clear', { field: labelled.label })}
            icon={X}
            onPress={onClear}
          />
        ) : null}
      </Row>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingVertical: spacing.tight },
  fixed: { borderColor: colors.line, backgroundColor: colors.page },
  text: { flex: 1 },
});
