import { UNIT_KINDS, type UnitKind } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components';

interface Props {
  value: UnitKind;
  onChange(kind: UnitKind): void;
}

export function KindSegments(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = UNIT_KINDS.map(kind => ({
    value: kind,
    label: t('stock.units', { context: kind }),
  }));
  return <Segments options={options} {...props} />;
}
