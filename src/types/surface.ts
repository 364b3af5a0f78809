import * as v from 'valibot';

/** The React root on screen: `app` while MainActivity is resumed, `panel` while the panel is open. */
export const surfaceSchema = v.picklist(['app', 'panel', 'none']);
export type Surface = v.InferOutput<typeof surfaceSchema>;

/** The React root from which the player started an action. */
export type Origin = Exclude<Surface, 'none'>;
