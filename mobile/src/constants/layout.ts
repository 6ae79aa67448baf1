export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { panel: 8, card: 10, badge: 12, large: 20, round: 999 };

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** The height of buttons and inputs. */
export const CONTROL_HEIGHT = 52;
