export const walletContract = {};

export const walletStaffContract = {};

export const walletErrors = {
  BALANCE_TOO_LOW: 409,
  BALANCE_TOO_HIGH: 409,
} as const;
