// A phone has its texts and fonts installed, so it has nothing to fetch ahead.
export {};
