import { whyNotFit } from '@installbay/domain/stock/availability';
import {
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import { looksMistyped } from '@installbay/domain/stock/rules';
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
  // A unit from an old draft may have left the shelf since.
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
      {looksMistyped(identifierOf(unit)) && (
        <Notice tone="accent" title={t('scanning.checkDigit')} />
      )}
    </>
  );
}

interface UncheckedProps {
  kind: UnitKind;
  code: string;
  onCheck(): void;
  onClear(): void;
}

export function UncheckedUnit({
  kind,
  code,
  onCheck,
  onClear,
}: UncheckedProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useStoreState(state => state.connection.isOnline);
  const check = useEffectEvent(onCheck);
  useEffect(() => {
    if (!isOnline) {
      return;
    }
    check();
    const timer = setInterval(() => check(), RECHECK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isOnline]);

  return (
    <Notice
      tone="accent"
      icon={CloudOff}
      title={groupIdentifier(code)}
      detail={t('scanning.notChecked')}
      control={<ClearButton kind={kind} onPress={onClear} />}
    />
  );
}
