export const searchContract = {};

export const searchStaffContract = {};

export const searchErrors = {} as const;
