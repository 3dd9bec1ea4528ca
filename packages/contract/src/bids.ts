export const bidsContract = {};

export const bidsStaffContract = {};

export const bidsErrors = {} as const;
