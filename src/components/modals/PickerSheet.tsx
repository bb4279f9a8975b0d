import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Search } from '@/hooks/useSearch';
import { spacing } from '@/theme';
import { Glyph } from '../badges/Glyph';
import { RecordRow, type RecordRowProps } from '../cards/RecordRow';
import { SearchBox } from '../inputs/SearchBox';
import { PagedList, type PagedListProps } from '../lists/PagedList';
import { Sheet } from './Sheet';

interface Props<Item> extends Pick<
  PagedListProps<Item>,
  'list' | 'empty' | 'add' | 'header'
> {
  title: string;
  search: Search;
  searchHint: string;
  pickedId?: string;
  describe(item: Item): RecordRowProps;
  onPick(item: Item): void;
  onClose(): void;
}

/** A long choice, searched on the server. It closes itself after a pick. */
export function PickerSheet<Item extends { id: string }>({
  title,
  search,
  searchHint,
  pickedId,
  describe,
  onPick,
  onClose,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <View style={styles.search}>
        <SearchBox search={search} hint={searchHint} isOutlined />
      </View>
      <PagedList
        {...listProps}
        layout="rows"
        searched={search.query}
        renderItem={item => (
          <RecordRow
            {...describe(item)}
            // Given even when empty, or the row would promise a page with a chevron.
            control={
              <View>
                {item.id === pickedId && <Glyph icon={Check} color="success" />}
              </View>
            }
            onPress={() => {
              onClose();
              onPick(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.side },
});
