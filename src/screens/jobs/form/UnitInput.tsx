import { groupIdentifier } from '@installbay/domain/stock/labels';
import { matchField } from '@installbay/domain/stock/matchField';
import type { UnitKind } from '@installbay/domain/stock/types';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, KEYBOARDS, Notice, Row, TextBox } from '@/components';
import { useSettledText } from '@/hooks/useSearch';
import { useOpenScanner } from '@/screens/scanning/scanPurpose';
import { UnitSuggestions } from './UnitSuggestions';
import type { Entering } from './useUnitEntry';

interface Props {
  kind: UnitKind;
  text: string;
  hasError: boolean;
  offered?: string;
  entering: Entering;
}

/** A field that names no unit yet: the box, the Scan button and what they have to offer. */
export function UnitInput({
  kind,
  text,
  hasError,
  offered,
  entering,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  const { notice, judge, check, enter } = entering;
  const title = t('scanning.title', { context: kind });
  const hint = t('scanning.hint', { context: kind });
  const typed = useSettledText(text.trim());

  const checkIfWhole = useEffectEvent(() => {
    if (matchField([typed], kind).found !== 'none') {
      check(typed);
    }
  });
  useEffect(() => checkIfWhole(), [typed]);

  return (
    <>
      <Row gap="small">
        <Column grows>
          <TextBox
            {...KEYBOARDS.code}
            label={t(`unitKind.${kind}`)}
            placeholder={t('scanning.typeHint', { context: kind })}
            value={text}
            hasError={hasError}
            onChange={next => enter({ state: 'typed', text: next })}
            onSubmitEditing={() => check(text)}
          />
        </Column>
        <Button
          label={t('scanning.scan')}
          spokenLabel={title}
          icon={ScanLine}
          look="brand"
          isCompact
          onPress={() => openScanner({ title, hint, judge })}
        />
      </Row>
      {notice ? (
        <Notice {...notice} />
      ) : (
        <UnitSuggestions kind={kind} typed={typed} onPick={check} />
      )}
      {!notice && offered !== undefined && (
        <CompanionOffer kind={kind} identifier={offered} onUse={check} />
      )}
    </>
  );
}

interface OfferProps {
  kind: UnitKind;
  identifier: string;
  onUse(identifier: string): void;
}

function CompanionOffer({ kind, identifier, onUse }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const label = t('scanning.useCompanion', {
    identifier: groupIdentifier(identifier),
  });
  return (
    <Notice
      tone="neutral"
      title={t('scanning.companion', { context: kind })}
      actions={[{ label, onPress: () => onUse(identifier) }]}
    />
  );
}
