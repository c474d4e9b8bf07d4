/** The fill class and the text colour token of each semantic tone. */
export const TONES = {
  neutral: { fillClassName: "bg-surface-muted", color: "foregroundMuted" },
  accent: { fillClassName: "bg-accent-subtle", color: "accent" },
  success: { fillClassName: "bg-success-subtle", color: "success" },
  warning: { fillClassName: "bg-warning-subtle", color: "warning" },
  info: { fillClassName: "bg-info-subtle", color: "info" },
};
