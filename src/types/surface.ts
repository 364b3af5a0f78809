import * as z from 'zod/mini';

/** The React root on screen: `app` while MainActivity is resumed, `panel` while the panel is open. */
export const surfaceSchema = z.enum(['app', 'panel', 'none']);
export type Surface = z.infer<typeof surfaceSchema>;

/** The React root from which the player started an action. */
export type Origin = Exclude<Surface, 'none'>;
