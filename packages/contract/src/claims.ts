export const claimsContract = {};

export const claimsStaffContract = {};

export const claimsErrors = {} as const;
