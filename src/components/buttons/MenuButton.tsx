import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../badges/Glyph';
import { RecordRow } from '../cards/RecordRow';
import { RowGroup } from '../cards/RowGroup';
import { Sheet } from '../modals/Sheet';
import type { Action } from './Button';
import { IconButton } from './IconButton';

export interface MenuAction extends Action {
  icon: IconSource;
  hint?: string;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  /** In place of the dots, for a menu about one thing. The title then names the button too. */
  icon?: IconSource;
  /** False for an action that this person may not take. */
  actions: (MenuAction | false)[];
}

/** The three dots of a header. With no action to offer, it is not shown. */
export function MenuButton({
  title,
  icon,
  actions,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const offered = actions.filter(action => action !== false);
  if (offered.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        label={icon ? title : t('common.moreActions')}
        icon={icon ?? Ellipsis}
        tone="glass"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {offered.map(action => (
              <RecordRow
                key={action.label}
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'neutral'}
                title={action.label}
                subtitle={action.hint}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
