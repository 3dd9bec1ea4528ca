export const importsContract = {};

export const importsStaffContract = {};

export const importsErrors = {} as const;
