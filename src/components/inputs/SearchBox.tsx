import { LIMITS } from '@installbay/domain/limits';
import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Search } from '@/hooks/useSearch';
import { Glyph } from '../badges/Glyph';
import { IconButton } from '../buttons/IconButton';
import { TextBox } from './TextBox';

interface Props {
  search: Search;
  /** What can be searched for. It is also the box's label. */
  hint: string;
  /** For a box on white rather than on a header. */
  isOutlined?: boolean;
  autoFocus?: boolean;
}

export function SearchBox({
  search,
  hint,
  isOutlined,
  autoFocus,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      label={hint}
      placeholder={hint}
      value={search.text}
      onChange={search.onChange}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      enterKeyHint="search"
      isEdgeless={!isOutlined}
      before={<Glyph icon={SearchIcon} color="muted" />}
      after={
        search.text !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon={X}
            onPress={() => search.onChange('')}
          />
        )
      }
    />
  );
}
