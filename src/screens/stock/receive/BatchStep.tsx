import {
  replaceLine,
  withoutLine,
  type BatchLine,
} from '@installbay/domain/stock/batch';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footer,
  Header,
  Notice,
  SaveProblem,
  Screen,
} from '@/components';
import { TorchButton } from '@/screens/scanning/TorchButton';
import { useCamera } from '@/screens/scanning/useCamera';
import { Viewfinder } from '@/screens/scanning/Viewfinder';
import { BatchCamera } from './BatchCamera';
import { BatchEntry } from './BatchEntry';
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
  const hasCamera = ['asking', 'granted'].includes(camera.access);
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
      {hasCamera && (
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
            {!hasCamera && <Viewfinder camera={camera} />}
            <BatchEntry kind={kind} onAdd={input.addText} />
            {input.notice && <Notice {...input.notice} />}
          </>
        }
        onEdit={setEdited}
        onRemove={line =>
          batch.change({ lines: withoutLine(batch.latestLines(), line) })
        }
      />
      <Footer
        notice={
          <SaveProblem
            failure={save.failure ?? check.failure}
            onRetry={save.failure ? save.submit : check.checkAgain}
          />
        }
      >
        <Button
          label={
            save.count > 0
              ? t('stock.batch.submit', { context: kind, count: save.count })
              : t('stock.batch.nothingYet')
          }
          icon={PackagePlus}
          grows
          isBusy={save.isSaving}
          isDisabled={save.count === 0}
          onPress={save.submit}
        />
      </Footer>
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
