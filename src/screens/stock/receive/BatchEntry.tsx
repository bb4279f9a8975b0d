import { whyNotRead } from '@installbay/domain/stock/pastedList';
import type { UnitKind } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Column, KEYBOARDS, Row, TextBox } from '@/components';
import { useDraft } from '@/hooks/useDraft';

interface Props {
  kind: UnitKind;
  /** Answers whether the text was taken. */
  onAdd(text: string): boolean;
}

export function BatchEntry({ kind, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft<{ text: string }>(`batchEntry/${kind}`);
  const [text, setText] = useState(draft.read().text ?? '');
  const label = t('stock.batch.entry', { context: kind });

  function add(): void {
    Keyboard.dismiss();
    if (onAdd(text)) {
      setText('');
      draft.drop();
    }
  }

  return (
    <Row gap="small" align="stretch">
      <Column grows>
        <TextBox
          {...KEYBOARDS.code}
          label={label}
          placeholder={label}
          // A phone drops the line breaks of anything pasted into a one-line input.
          multiline
          value={text}
          onChange={typed => {
            setText(typed);
            // Android cannot read back a stored value of megabytes.
            draft.change({ text: whyNotRead(typed) ? '' : typed });
          }}
        />
      </Column>
      <Button
        label={t('stock.batch.add')}
        look={text ? 'brand' : 'outline'}
        isCompact
        isDisabled={text.trim() === ''}
        onPress={add}
      />
    </Row>
  );
}
