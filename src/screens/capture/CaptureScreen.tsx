import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import type { CaptureFile } from '../../types/captureFile';
import { formatDay } from '../../utils/format';
import { buildGalleryRows, type GalleryRow } from './buildGalleryRows';
import { CaptureCard } from './CaptureCard';
import { CaptureHeader } from './CaptureHeader';
import { CaptureSheet } from './CaptureSheet';
import { GalleryPlaceholder } from './GalleryPlaceholder';

export function CaptureScreen(): ReactNode {
  const { gallery } = useStores();
  const captures = useStore(gallery.state, state => state.captures);
  const { isLandscape, contentWidth } = useScreenLayout();
  const isVisible = useIsScreenVisible();
  const [menuCapture, setMenuCapture] = useState<CaptureFile | null>(null);
  const listRef = useRef<FlatList<GalleryRow>>(null);
  useScrollToTop(listRef);
  const columnCount = isLandscape ? 3 : 2;
  const cardWidth = (contentWidth - (columnCount - 1) * spacing.medium) / columnCount;
  const rows = useMemo(() => buildGalleryRows(captures, columnCount), [captures, columnCount]);

  useEffect(() => {
    if (isVisible) {
      gallery.loadGallery();
    }
  }, [isVisible, gallery]);

  function renderRow({ item }: { item: GalleryRow }): ReactElement {
    return (
      <View style={styles.group}>
        {item.startsDay && <SectionLabel title={formatDay(item.captures[0].createdAt)} />}
        <View style={styles.row}>
          {item.captures.map(capture => (
            <CaptureCard
              key={capture.id}
              capture={capture}
              width={cardWidth}
              onOpenMenu={setMenuCapture}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.captures[0].id}
        ListHeaderComponent={<CaptureHeader />}
        ListEmptyComponent={GalleryPlaceholder}
        initialNumToRender={4}
        onEndReached={() => gallery.loadMoreCaptures()}
        bottomEdge="dock"
      />
      {menuCapture && <CaptureSheet capture={menuCapture} onClose={() => setMenuCapture(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.medium },
  row: { flexDirection: 'row', gap: spacing.medium },
});
