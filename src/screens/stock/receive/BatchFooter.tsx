import { isAllKnown } from '@installbay/domain/stock/batch';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, Notice, SaveProblem } from '@/components';
import type { BatchDraft } from './useBatch';
import type { BatchCheck } from './useBatchCheck';
import type { BatchSave } from './useBatchSave';

interface Props {
  batch: BatchDraft;
  check: BatchCheck;
  save: BatchSave;
}

export function BatchFooter({ batch, check, save }: Props): ReactElement {
  const { t } = useTranslation();
  const { count } = save;
  if (isAllKnown(batch.lines, check.findings)) {
    return (
      <Footer
        notice={<Notice tone="neutral" title={t('stock.batch.allKnown')} />}
      >
        <Button label={t('common.done')} grows onPress={save.close} />
      </Footer>
    );
  }
  return (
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
          count > 0
            ? t('stock.batch.submit', { context: batch.kind, count })
            : t('stock.batch.nothingYet')
        }
        icon={PackagePlus}
        grows
        isBusy={save.isSaving}
        isDisabled={count === 0}
        onPress={save.submit}
      />
    </Footer>
  );
}
