import { whyNotFit } from '@installbay/domain/stock/availability';
import { hasValidCheckDigit } from '@installbay/domain/stock/codes';
import {
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Notice } from '@/components';
import { useWording } from '@/i18n/wording';
import { useStoreState } from '@/store/hooks';
import { HoldWarning } from './HoldWarning';

/** A weak signal can come back without the phone ever having called itself offline. */
const RECHECK_MILLISECONDS = 15_000;

function ClearButton({
  kind,
  onPress,
}: {
  kind: UnitKind;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.clear', { field: t(`unitKind.${kind}`) })}
      icon={X}
      onPress={onPress}
    />
  );
}

interface PickedProps {
  unit: Unit;
  jobId: string | null;
  onClear(): void;
}

export function PickedUnit({
  unit,
  jobId,
  onClear,
}: PickedProps): ReactElement {
  const { t } = useTranslation();
  const { explain } = useWording();
  // A booked unit may have been marked faulty since.
  const obstacle = whyNotFit(unit);
  return (
    <>
      <Notice
        tone={obstacle ? 'danger' : 'success'}
        title={obstacle ? explain(obstacle) : productOf(unit)}
        detail={groupIdentifier(identifierOf(unit))}
        control={<ClearButton kind={unit.kind} onPress={onClear} />}
      />
      <HoldWarning unit={unit} jobId={jobId} />
      {unit.kind === 'device' && !hasValidCheckDigit(unit.imei) && (
        <Notice tone="accent" title={t('scanning.checkDigit')} />
      )}
    </>
  );
}

interface UncheckedProps {
  kind: UnitKind;
  code: string;
  /** True once the server has answered, with a refusal or a question. */
  isAnswered: boolean;
  onCheck(): void;
  onClear(): void;
}

export function UncheckedUnit({
  kind,
  code,
  isAnswered,
  onCheck,
  onClear,
}: UncheckedProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useStoreState(state => state.connection.isOnline);
  const check = useEffectEvent(onCheck);
  useEffect(() => {
    if (!isOnline || isAnswered) {
      return;
    }
    check();
    const timer = setInterval(() => check(), RECHECK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isOnline, isAnswered]);

  const card = {
    title: groupIdentifier(code),
    control: <ClearButton kind={kind} onPress={onClear} />,
  };
  return isAnswered ? (
    <Notice tone="neutral" {...card} />
  ) : (
    <Notice
      tone="accent"
      icon={CloudOff}
      detail={t('scanning.notChecked')}
      {...card}
    />
  );
}
