export const watchlistContract = {};

export const watchlistStaffContract = {};

export const watchlistErrors = {} as const;
