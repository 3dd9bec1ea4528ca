export const reportsContract = {};

export const reportsStaffContract = {};

export const reportsErrors = {} as const;
