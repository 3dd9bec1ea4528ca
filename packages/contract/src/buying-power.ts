export const buyingPowerContract = {};

export const buyingPowerStaffContract = {};

export const buyingPowerErrors = {} as const;
