export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, screen: 20, section: 24 };

export const radii = { sheet: 32, pass: 24, card: 20, button: 18, field: 14, tile: 12, tag: 8 };

export const sizes = { touchTarget: 44, primaryButton: 54, iconTile: 38 };
