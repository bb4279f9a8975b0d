import { groupIdentifier } from '@installbay/domain/stock/labels';
import { matchField } from '@installbay/domain/stock/matchField';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  KEYBOARDS,
  Labelled,
  Notice,
  Row,
  TextBox,
} from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useSettledText } from '@/hooks/useSearch';
import { useOpenScanner } from '@/screens/scanning/scanPurpose';
import { useJudging } from '@/screens/scanning/useJudging';
import { ReceiveUnitSheet } from '@/screens/stock/ReceiveUnitSheet';
import { NO_UNIT, type UnitEntry } from './jobValues';
import { PickedUnit, UncheckedUnit } from './UnitEntryCards';
import { UnitSuggestions } from './UnitSuggestions';
import { useUnitJudge, type UnknownUnit } from './useUnitJudge';

interface Props extends FieldBinding<UnitEntry> {
  kind: UnitKind;
  jobId: string | null;
  /** An identifier for this field that came with the other field's code. */
  offered?: string;
  onCompanion(identifier: string): void;
}

/** A device or SIM field. Scanned, typed and pasted codes all pass through the same judge. */
export function UnitField({
  kind,
  jobId,
  value,
  error,
  onChange,
  offered,
  onCompanion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  const judging = useJudging();
  const [unknown, setUnknown] = useState<UnknownUnit | null>(null);
  const judge = useUnitJudge({
    kind,
    jobId,
    onEntry: enter,
    onCompanion,
    onReceive: setUnknown,
  });
  const label = t(`unitKind.${kind}`);
  const typed = useSettledText(
    value.state === 'typed' ? value.text.trim() : '',
  );

  const checkIfWhole = useEffectEvent(() => {
    if (matchField([typed], kind).found !== 'none') {
      check(typed);
    }
  });
  useEffect(() => checkIfWhole(), [typed]);

  function enter(entry: UnitEntry): void {
    judging.clear();
    onChange(entry);
  }

  function pick(unit: Unit): void {
    enter({ state: 'picked', unit });
  }

  function check(code: string): void {
    if (code.trim() !== '') {
      judging.run(() => judge([code]));
    }
  }

  function scan(): void {
    openScanner({
      title: t('scanning.title', { context: kind }),
      hint: t('scanning.hint', { context: kind }),
      judge,
    });
  }

  return (
    <Labelled label={label} error={error}>
      {value.state === 'picked' && (
        <PickedUnit
          unit={value.unit}
          jobId={jobId}
          onClear={() => enter(NO_UNIT)}
        />
      )}
      {value.state === 'unchecked' && (
        <UncheckedUnit
          kind={kind}
          code={value.text}
          isAnswered={judging.notice !== null}
          onCheck={() => check(value.text)}
          onClear={() => enter(NO_UNIT)}
        />
      )}
      {value.state === 'typed' && (
        <Row gap="small">
          <Column grows>
            <TextBox
              {...KEYBOARDS.code}
              label={label}
              placeholder={t('scanning.typeHint', { context: kind })}
              value={value.text}
              hasError={Boolean(error)}
              onChange={text => enter({ state: 'typed', text })}
              onSubmitEditing={() => check(value.text)}
            />
          </Column>
          <Button
            label={t('scanning.scan')}
            spokenLabel={t('scanning.title', { context: kind })}
            icon={ScanLine}
            look="brand"
            isCompact
            onPress={scan}
          />
        </Row>
      )}
      {judging.notice && <Notice {...judging.notice} />}
      {value.state === 'typed' && !judging.notice && (
        <UnitSuggestions kind={kind} typed={typed} onPick={check} />
      )}
      {value.state === 'typed' && !judging.notice && offered && (
        <Notice
          tone="neutral"
          title={t('scanning.companion', { context: kind })}
          actions={[
            {
              label: t('scanning.useCompanion', {
                identifier: groupIdentifier(offered),
              }),
              onPress: () => check(offered),
            },
          ]}
        />
      )}
      {unknown && (
        <ReceiveUnitSheet
          kind={kind}
          {...unknown}
          onReceived={pick}
          onClose={() => setUnknown(null)}
        />
      )}
    </Labelled>
  );
}
