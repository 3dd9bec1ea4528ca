export const carsContract = {};

export const carsStaffContract = {};

export const carsErrors = {} as const;
