export const shadows = {
  raised: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.18)" },
  floating: { boxShadow: "0 4px 14px rgba(0, 0, 0, 0.25)" },
};
