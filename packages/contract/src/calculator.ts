export const calculatorContract = {};

export const calculatorStaffContract = {};

export const calculatorErrors = {} as const;
