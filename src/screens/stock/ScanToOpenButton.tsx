import type { Unit } from '@installbay/domain/stock/types';
import { StackActions } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useStack } from '@/navigation/useStack';
import { useOpenScanner } from '@/screens/scanning/scanPurpose';
import { ReceiveUnitSheet, type UnknownUnit } from './ReceiveUnitSheet';
import { useAnyUnitJudge } from './useAnyUnitJudge';

/** A header button that scans any unit and opens it, or offers to receive an unknown one. */
export function ScanToOpenButton(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const openScanner = useOpenScanner();
  const [unknown, setUnknown] = useState<UnknownUnit | null>(null);
  const judge = useAnyUnitJudge({
    onFound: replaceScanner,
    onUnknown: setUnknown,
  });

  function replaceScanner({ kind, id }: Unit): void {
    // On a tab, the stack is the parent navigator.
    const top = (stack.getParent() ?? stack).getState().routes.at(-1);
    // A slow answer may come after the person has closed the scanner.
    if (top?.name === 'Scanner') {
      stack.dispatch(StackActions.replace('Unit', { kind, id }));
    }
  }

  return (
    <>
      <IconButton
        label={t('stock.scan.title')}
        icon={ScanLine}
        tone="glass"
        onPress={() =>
          openScanner({
            title: t('stock.scan.title'),
            hint: t('stock.scan.hint'),
            judge,
          })
        }
      />
      {unknown && (
        <ReceiveUnitSheet
          {...unknown}
          onReceived={({ kind, id }) => stack.push('Unit', { kind, id })}
          onClose={() => setUnknown(null)}
        />
      )}
    </>
  );
}
