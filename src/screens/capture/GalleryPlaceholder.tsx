import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { useStores } from '../../hooks/useStores';

export function GalleryPlaceholder(): ReactNode {
  const { gallery } = useStores();
  const { status, kind } = useStore(gallery.state);
  if (status !== 'ready') {
    return (
      <LoadState status={status} subject="your captures" onRetry={() => gallery.loadGallery()} />
    );
  }
  return (
    <EmptyState
      icon="record-circle-outline"
      sideIcons={['image-outline', 'video-outline']}
      title={`No ${kind ?? 'capture'}s yet`}
      text="Use the buttons above, or tap the bubble while you play."
    />
  );
}
