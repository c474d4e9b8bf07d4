export const haptics = {
  playImpact() {},
  playSelection() {},
};
