import type { CaptureFile } from '../../types/captureFile';

export interface GalleryRow {
  captures: CaptureFile[];
  startsDay: boolean;
}

/** Fills rows of `columnCount` from `captures`, which are in date order. Each day starts a row. */
export function buildGalleryRows(captures: CaptureFile[], columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let previousDay: string | null = null;
  for (const capture of captures) {
    const day = new Date(capture.createdAt ?? 0).toDateString();
    const lastRow = rows.at(-1);
    if (lastRow && day === previousDay && lastRow.captures.length < columnCount) {
      lastRow.captures.push(capture);
    } else {
      rows.push({ captures: [capture], startsDay: day !== previousDay });
    }
    previousDay = day;
  }
  return rows;
}
