export const walletContract = {};

export const walletStaffContract = {};

export const walletErrors = {} as const;
