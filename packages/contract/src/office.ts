export const officeContract = {};

export const officeStaffContract = {};

export const officeErrors = {} as const;
