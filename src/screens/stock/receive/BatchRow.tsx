import { whereabouts } from '@installbay/domain/stock/availability';
import { isUnitLine, type BatchLine } from '@installbay/domain/stock/batch';
import { readCode } from '@installbay/domain/stock/codes';
import { groupIdentifier } from '@installbay/domain/stock/labels';
import { looksMistyped } from '@installbay/domain/stock/rules';
import type { BatchUnit } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Pill, RecordRow, Text } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useWording } from '@/i18n/wording';
import type { Tone } from '@/theme';

export interface BatchRowProps {
  kind: UnitKind;
  line: BatchLine;
  /** The unit that has this identifier already: null if there is none, undefined until checked. */
  known: Unit | null | undefined;
  onEdit(line: BatchLine): void;
  onRemove(line: BatchLine): void;
}

interface Verdict {
  pill?: { label: string; tone: Tone };
  detail: string;
}

export function BatchRow({
  kind,
  line,
  known,
  onEdit,
  onRemove,
}: BatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { explain } = useWording();
  const links = useLinks();

  function skipped(detail: string): Verdict {
    return {
      pill: { label: t('stock.batch.skipped'), tone: 'danger' },
      detail,
    };
  }

  function describeText(text: string): Verdict {
    const { look, identifiers } = readCode(text);
    return skipped(
      look === 'text' || identifiers[kind].length > 0
        ? t('stock.batch.noIdentifier', { context: kind })
        : t(`scanning.looksLike.${look}`),
    );
  }

  function describeUnit({ identifier, alias }: BatchUnit): Verdict {
    if (known) {
      return skipped(explain(whereabouts(known)));
    }
    if (looksMistyped(identifier)) {
      return {
        pill: { label: t('stock.batch.check'), tone: 'accent' },
        detail: t('scanning.checkDigit'),
      };
    }
    if (known === undefined) {
      return { detail: t('scanning.notChecked') };
    }
    return {
      pill: { label: t('stock.batch.new'), tone: 'success' },
      detail: t(alias ? 'stock.aliasLine' : 'stock.batch.addAlias', {
        context: kind,
        alias,
      }),
    };
  }

  const title = isUnitLine(line) ? groupIdentifier(line.identifier) : line.text;
  const { pill, detail } = isUnitLine(line)
    ? describeUnit(line)
    : describeText(line.text);
  return (
    <RecordRow
      title={
        // Twenty digits fit beside a pill only in smaller type.
        <Text
          variant={kind === 'sim' ? 'control' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
      }
      subtitle={detail}
      trailing={pill && <Pill {...pill} />}
      control={
        <IconButton
          label={t('stock.batch.remove', { line: title })}
          icon={X}
          onPress={() => onRemove(line)}
        />
      }
      onPress={known ? links.unit(known) : () => onEdit(line)}
    />
  );
}
