export const opacities = { pressed: 0.6, disabled: 0.45 } as const;
