import { name as nameSchema } from '@installbay/domain/fields';
import type { UnitKind } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useFormCheck } from '@/hooks/useFormCheck';
import { ProductField } from '../ProductField';

interface Props {
  title: string;
  kind: UnitKind;
  initialName: string;
  onPick(name: string): void;
  onClose(): void;
}

/** Only names the model or operator, so it works offline. The first unit received adds it. */
export function NameProductSheet({
  title,
  kind,
  initialName,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const check = useFormCheck<string, string>({ schema: nameSchema });
  const [name, setName] = useState(initialName);
  const [wasTried, setWasTried] = useState(false);
  const { input, errors } = check(name);

  function submit(): void {
    setWasTried(true);
    if (input) {
      onClose();
      onPick(input);
    }
  }

  return (
    <ConfirmSheet
      title={title}
      confirm={{ label: t('stock.batch.continue'), onPress: submit }}
      onClose={onClose}
    >
      <ProductField
        kind={kind}
        value={name}
        error={wasTried ? Object.values(errors)[0] : undefined}
        onChange={setName}
      />
    </ConfirmSheet>
  );
}
