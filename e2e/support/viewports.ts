export const VIEWPORTS = {
  phone: { width: 392, height: 850 },
  small: { width: 320, height: 640 },
  landscape: { width: 850, height: 392 },
};
