export const mediaContract = {};

export const mediaStaffContract = {};

export const mediaErrors = {} as const;
