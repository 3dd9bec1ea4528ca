export const settingsContract = {};

export const settingsStaffContract = {};

export const settingsErrors = {} as const;
