import {
  replaceLine,
  withoutLine,
  type BatchLine,
} from '@installbay/domain/stock/batch';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Notice, Screen } from '@/components';
import { TorchButton } from '@/screens/scanning/TorchButton';
import { useCamera } from '@/screens/scanning/useCamera';
import { Viewfinder } from '@/screens/scanning/Viewfinder';
import { BatchCamera } from './BatchCamera';
import { BatchEntry } from './BatchEntry';
import { BatchFooter } from './BatchFooter';
import { BatchList } from './BatchList';
import { BatchMenu, type BatchMenuProps } from './BatchMenu';
import { LineSheet } from './LineSheet';
import { useBatchCheck } from './useBatchCheck';
import { useBatchInput } from './useBatchInput';
import { useBatchSave } from './useBatchSave';

export function BatchStep({
  batch,
  onDiscarded,
}: BatchMenuProps): ReactElement {
  const { t } = useTranslation();
  const { kind, lines } = batch;
  const camera = useCamera();
  const input = useBatchInput(batch);
  const check = useBatchCheck(lines, input.warnOfKnown);
  const save = useBatchSave(batch, check);
  const [edited, setEdited] = useState<BatchLine | null>(null);
  return (
    <Screen>
      <Header
        title={t('stock.receiveUnits', { context: kind })}
        subtitle={batch.product}
        exit="close"
        actions={
          <>
            <TorchButton camera={camera} />
            <BatchMenu batch={batch} onDiscarded={onDiscarded} />
          </>
        }
      />
      {!camera.problem && (
        <BatchCamera
          camera={camera}
          isPaused={edited !== null || save.isSaving}
          onSighting={input.addSighting}
        />
      )}
      <BatchList
        kind={kind}
        lines={lines}
        findings={check.findings}
        isFrozen={save.isSaving}
        header={
          <>
            {camera.problem && <Viewfinder camera={camera} />}
            <BatchEntry kind={kind} onAdd={input.addText} />
            {input.notice && <Notice {...input.notice} />}
          </>
        }
        onEdit={setEdited}
        onRemove={line =>
          batch.change({ lines: withoutLine(batch.latestLines(), line) })
        }
      />
      <BatchFooter batch={batch} check={check} save={save} />
      {edited && (
        <LineSheet
          kind={kind}
          line={edited}
          onChange={unit =>
            batch.change({ lines: replaceLine(lines, edited, unit) })
          }
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
